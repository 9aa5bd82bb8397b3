import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/Switch';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function OverlayOptions(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('ar.display.title')}>
      <View>
        <SwitchRow
          label={t('ar.display.trace')}
          isOn={settings.isTraceVisible}
          onChange={(isTraceVisible) => updateSettings({ isTraceVisible })}
        />
        <SwitchRow
          label={t('ar.display.band')}
          isOn={settings.isBandVisible}
          onChange={(isBandVisible) => updateSettings({ isBandVisible })}
        />
        <SwitchRow
          label={t('ar.display.labels')}
          isOn={settings.areLabelsVisible}
          onChange={(areLabelsVisible) => updateSettings({ areLabelsVisible })}
        />
      </View>
    </Section>
  );
}
