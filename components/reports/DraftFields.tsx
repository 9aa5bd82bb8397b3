import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from '@/components/ui/OptionChips';
import { Section } from '@/components/ui/Section';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { REPORT_CATEGORIES, type ReportFields } from '@/domain/reports/report';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/domain/reports/reportLimits';

import { RecipientsField } from './RecipientsField';

/** The character count appears once this share of the limit is used. */
const COUNTER_THRESHOLD_RATIO = 0.8;

interface DraftFieldsProps {
  fields: ReportFields;
  onChange(changes: Partial<ReportFields>): void;
}

function LimitedTextField(
  props: TextFieldProps & { value: string; maxLength: number },
): ReactElement {
  const { t } = useTranslation();
  const { value, maxLength } = props;
  const counter = t('reports.editor.characterCount', { length: value.length, maxLength });
  const isNearLimit = value.length >= maxLength * COUNTER_THRESHOLD_RATIO;
  return <TextField hint={isNearLimit ? counter : undefined} {...props} />;
}

export function DraftFields({ fields, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LimitedTextField
        label={t('reports.editor.titleField')}
        placeholder={t('reports.editor.titlePlaceholder')}
        value={fields.title}
        maxLength={MAX_TITLE_LENGTH}
        isWrapped
        enterKeyHint="done"
        onChangeText={(title) => onChange({ title })}
      />
      <Section title={t('reports.editor.category')}>
        <OptionChips
          label={t('reports.editor.category')}
          options={REPORT_CATEGORIES.map((value) => ({
            value,
            label: t(`reports.categories.${value}`),
          }))}
          value={fields.category}
          onChange={(category) => onChange({ category })}
          className="-mb-1 -mt-2"
        />
      </Section>
      <LimitedTextField
        label={t('reports.editor.notes')}
        placeholder={t('reports.editor.notesPlaceholder')}
        value={fields.notes}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        scrollEnabled={false}
        onChangeText={(notes) => onChange({ notes })}
      />
      <RecipientsField fields={fields} onChange={onChange} />
    </>
  );
}
