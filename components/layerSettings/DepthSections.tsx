import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LengthField } from '@/components/ui/LengthField';
import { ListRow } from '@/components/ui/ListRow';
import { OptionChips } from '@/components/ui/OptionChips';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import type { LayerOverrides, MapLayer } from '@/domain/layers/mapLayer';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import { DEPTH_OFFSET_RANGE_M } from '@/domain/settings/settings';
import { useSampleFeatures } from '@/hooks/useSampleFeatures';

import { FieldMappingEditor } from './FieldMappingEditor';
import { ZValuesSection } from './ZValuesSection';

const FIELD_ROLES: FieldRole[] = ['depthField', 'diameterField'];
const DEPTH_REFERENCES = [null, 'top', 'center', 'invert'] as const;

interface DepthSectionProps {
  layer: MapLayer;
  onChange(changes: LayerOverrides): void;
}

function DepthReferenceSection({ layer, onChange }: DepthSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('layerSettings.reference.title')}>
      <OptionChips
        label={t('layerSettings.reference.title')}
        options={DEPTH_REFERENCES.map((value) => ({
          value,
          label: t(`layerSettings.reference.${value ?? 'unknown'}`),
        }))}
        value={layer.depthReference}
        onChange={(depthReference) => onChange({ depthReference })}
        hint={t(`layerSettings.reference.hint.${layer.depthReference ?? 'unknown'}`)}
      />
    </Section>
  );
}

function DepthOffsetSection({ layer, onChange }: DepthSectionProps): ReactElement {
  const { t } = useTranslation();
  // A new key discards the text that is being typed.
  const [resetCount, setResetCount] = useState(0);

  function restoreDefault(): void {
    onChange({ depthOffsetM: undefined });
    setResetCount(resetCount + 1);
  }

  return (
    <View className="gap-2.5">
      <LengthField
        key={resetCount}
        label={t('layerSettings.depthOffset.label')}
        hint={t('layerSettings.depthOffset.hint')}
        valueM={layer.depthOffsetM}
        rangeM={DEPTH_OFFSET_RANGE_M}
        onChange={(depthOffsetM) => onChange({ depthOffsetM })}
      />
      <Button
        label={t('layerSettings.depthOffset.useDefault')}
        variant="secondary"
        isCompact
        onPress={restoreDefault}
      />
    </View>
  );
}

export function DepthSections({ layer, onChange }: DepthSectionProps): ReactElement {
  const { t } = useTranslation();
  const { features, isLoading } = useSampleFeatures(layer);
  const sample = { layer, features };
  return (
    <>
      {layer.hasZ && <ZValuesSection sample={sample} onChange={onChange} />}
      {FIELD_ROLES.map((role) => (
        <Section key={role} title={t(`layerSettings.${role}.title`)}>
          {isLoading ? (
            <ListRow leading={<Spinner />} title={t('layerSettings.field.loadingSamples')} />
          ) : (
            <FieldMappingEditor
              sample={sample}
              fieldRole={role}
              onChange={(mapping) => onChange({ [role]: mapping })}
            />
          )}
        </Section>
      ))}
      <DepthReferenceSection layer={layer} onChange={onChange} />
      <DepthOffsetSection layer={layer} onChange={onChange} />
    </>
  );
}
