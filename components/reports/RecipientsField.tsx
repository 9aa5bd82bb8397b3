import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { TextField } from '@/components/ui/TextField';
import {
  changeRecipientText,
  commitRecipients,
  findRecipientProblem,
  suggestRecipients,
} from '@/domain/reports/recipients';
import type { RecipientFields } from '@/domain/reports/report';
import { MAX_RECIPIENT_TEXT_LENGTH } from '@/domain/reports/reportLimits';
import { useRecentRecipients } from '@/hooks/useReports';
import { describeRecipientProblem } from '@/lib/reports/describeReport';

interface RecipientsFieldProps {
  fields: RecipientFields;
  onChange(changes: Partial<RecipientFields>): void;
}

export function RecipientsField({ fields, onChange }: RecipientsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { recipients, recipientText } = fields;
  // A half-typed address is not an error yet.
  const [isTyping, setIsTyping] = useState(false);
  const problem = isTyping ? null : findRecipientProblem(fields);
  const error = problem && describeRecipientProblem(problem);
  const suggestions = suggestRecipients(fields, useRecentRecipients());

  function changeText(text: string): void {
    const changes = changeRecipientText(fields, text);
    setIsTyping(changes.recipientText === text);
    onChange(changes);
  }

  function commitText(): void {
    setIsTyping(false);
    if (recipientText !== '') onChange(commitRecipients(fields));
  }

  const chips = recipients.map((address) => (
    <Chip
      key={address}
      label={address}
      trailingIcon="close"
      accessibilityLabel={t('reports.editor.remove', { name: address })}
      onPress={() => onChange({ recipients: recipients.filter((other) => other !== address) })}
    />
  ));

  return (
    <View>
      <TextField
        label={t('reports.recipients.label')}
        header={
          chips.length > 0 && (
            <View className="-mb-1 flex-row flex-wrap gap-x-2 px-2 pt-1">{chips}</View>
          )
        }
        value={recipientText}
        placeholder={t(
          `reports.recipients.${chips.length > 0 ? 'nextPlaceholder' : 'placeholder'}`,
        )}
        // Above the suggestions, the error would move them from under the finger.
        error={suggestions.length > 0 ? null : error}
        maxLength={MAX_RECIPIENT_TEXT_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeText}
        onBlur={commitText}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
          <Caption>{t('reports.recipients.recent')}</Caption>
          {suggestions.map((address) => (
            <Chip
              key={address}
              label={address}
              icon="add"
              accessibilityLabel={t('reports.recipients.add', { address })}
              onPress={() => onChange(commitRecipients({ recipients, recipientText: address }))}
            />
          ))}
          {error && (
            <LiveText variant="caption" color="danger-dark" className="w-full">
              {error}
            </LiveText>
          )}
        </View>
      )}
    </View>
  );
}
