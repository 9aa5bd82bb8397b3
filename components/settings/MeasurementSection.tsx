import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { LengthField } from '@/components/ui/LengthField';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AS_BUILT_TOLERANCE_RANGE_M, DEPTH_OFFSET_RANGE_M } from '@/domain/settings/settings';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function MeasurementSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.measurements.title')}>
      <Card className="gap-4">
        <SegmentedControl
          label={t('settings.measurements.units')}
          options={[
            { value: 'metric', label: t('settings.measurements.metric') },
            { value: 'imperial', label: t('settings.measurements.imperial') },
          ]}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
        <LengthField
          variant="setting"
          label={t('settings.measurements.depth')}
          hint={t('settings.measurements.depthHint')}
          valueM={settings.defaultDepthOffsetM}
          rangeM={DEPTH_OFFSET_RANGE_M}
          onChange={(defaultDepthOffsetM) => updateSettings({ defaultDepthOffsetM })}
        />
        <LengthField
          variant="setting"
          label={t('settings.measurements.tolerance')}
          hint={t('settings.measurements.toleranceHint')}
          valueM={settings.asBuiltToleranceM}
          rangeM={AS_BUILT_TOLERANCE_RANGE_M}
          onChange={(asBuiltToleranceM) => updateSettings({ asBuiltToleranceM })}
        />
      </Card>
    </Section>
  );
}
