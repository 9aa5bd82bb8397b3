import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Field } from '@/contract/layers';
import type { LengthFieldMapping } from '@/domain/layers/mapLayer';
import type { FieldRole } from '@/domain/layerSettings/fieldNames';
import type { LayerSample } from '@/domain/layerSettings/fieldSamples';
import {
  isLikelyElevation,
  suggestFields,
  suggestMapping,
} from '@/domain/layerSettings/suggestFields';
import { useFormatter } from '@/hooks/useSettings';

import { FieldChooser } from './FieldChooser';
import { FieldMappingCard } from './FieldMappingCard';

interface FieldMappingEditorProps {
  sample: LayerSample;
  fieldRole: FieldRole;
  /** `undefined` removes the mapping. */
  onChange(mapping: LengthFieldMapping | undefined): void;
}

/** A suggested or newly chosen field is only a draft: nothing uses it until the user confirms. */
export function FieldMappingEditor({
  sample,
  fieldRole,
  onChange,
}: FieldMappingEditorProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatter();
  const [draft, setDraft] = useState<LengthFieldMapping | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const savedMapping = sample.layer[fieldRole];
  const mapping = draft ?? savedMapping ?? suggestFields(sample, fieldRole, units).at(0);
  const field = sample.layer.fields.find(({ name }) => name === mapping?.name);
  const chooseLabel = t(`layerSettings.${fieldRole}.choose`);

  function selectField(selectedField: Field): void {
    setDraft(suggestMapping(sample.features, fieldRole, selectedField, units));
    setIsChoosing(false);
  }

  function saveMapping(newMapping: LengthFieldMapping | undefined): void {
    setDraft(null);
    onChange(newMapping);
  }

  if (isChoosing) {
    return (
      <FieldChooser sample={sample} onSelect={selectField} onCancel={() => setIsChoosing(false)} />
    );
  }
  if (!mapping || !field) {
    return (
      <>
        <Text color="text-muted">{t(`layerSettings.${fieldRole}.none`)}</Text>
        <Button
          label={chooseLabel}
          variant="secondary"
          isCompact
          onPress={() => setIsChoosing(true)}
        />
      </>
    );
  }

  const isInUse = mapping === savedMapping;
  const isElevation = fieldRole === 'depthField' && isLikelyElevation(sample.features, field);
  const changeMapping = isInUse ? saveMapping : setDraft;
  const badge: BadgeProps = isInUse
    ? { label: t('layerSettings.field.inUse'), tone: 'positive', icon: 'checkmark' }
    : {
        label: t(draft ? 'layerSettings.field.unconfirmed' : 'layerSettings.field.suggested'),
        tone: 'warning',
      };

  return (
    <FieldMappingCard
      sample={sample}
      fieldRole={fieldRole}
      field={field}
      mapping={mapping}
      badge={badge}
      isElevation={isElevation}
      onChange={changeMapping}
    >
      <Button
        label={t('layerSettings.field.chooseAnother')}
        accessibilityLabel={chooseLabel}
        variant="secondary"
        isCompact
        onPress={() => setIsChoosing(true)}
        className="grow"
      />
      <Button
        label={isInUse ? t('layerSettings.field.remove') : t(`layerSettings.${fieldRole}.confirm`)}
        accessibilityLabel={t(`layerSettings.${fieldRole}.${isInUse ? 'remove' : 'confirm'}`)}
        variant={isInUse || isElevation ? 'secondary' : 'primary'}
        isCompact
        onPress={() => saveMapping(isInUse ? undefined : mapping)}
        className="grow"
      />
    </FieldMappingCard>
  );
}
