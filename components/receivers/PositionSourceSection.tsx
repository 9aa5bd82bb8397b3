import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/Caption';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const SOURCES = ['receiver', 'device'] as const;

export function PositionSourceSection(): ReactElement {
  const { t } = useTranslation();
  const { preferredPositionSource } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('positioning.receivers.source')}>
      <SegmentedControl
        label={t('positioning.receivers.source')}
        options={SOURCES.map((value) => ({
          value,
          label: t(`positioning.receivers.sourceOptions.${value}`),
        }))}
        value={preferredPositionSource}
        onChange={(source) => void updateSettings({ preferredPositionSource: source })}
      />
      <Caption>{t(`positioning.receivers.sourceHints.${preferredPositionSource}`)}</Caption>
    </Section>
  );
}
