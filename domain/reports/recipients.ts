import { parseRecipients, removeDuplicates, type ParsedRecipients } from './parseRecipients';
import type { RecipientFields } from './report';
import { MAX_RECIPIENT_COUNT } from './reportLimits';

export type RecipientProblem =
  { type: 'invalidRecipient'; entry: string } | { type: 'tooManyRecipients' };

const MAX_SUGGESTION_COUNT = 4;

/** Combines the chips with the text that is still in the field. */
export function resolveRecipients({
  recipients,
  recipientText,
}: RecipientFields): ParsedRecipients {
  const { addresses, invalidEntries } = parseRecipients(recipientText);
  return { addresses: removeDuplicates([...recipients, ...addresses]), invalidEntries };
}

export function findRecipientProblem(fields: RecipientFields): RecipientProblem | null {
  const { addresses, invalidEntries } = resolveRecipients(fields);
  if (invalidEntries.length > 0) return { type: 'invalidRecipient', entry: invalidEntries[0] };
  return addresses.length > MAX_RECIPIENT_COUNT ? { type: 'tooManyRecipients' } : null;
}

/** Turns the typed addresses into chips. Invalid entries and those past the limit stay as text. */
export function commitRecipients(fields: RecipientFields): RecipientFields {
  const { recipients, recipientText } = fields;
  if (parseRecipients(recipientText).addresses.length === 0) return { recipients, recipientText };
  const { addresses, invalidEntries } = resolveRecipients(fields);
  return {
    recipients: addresses.slice(0, MAX_RECIPIENT_COUNT),
    recipientText: [...addresses.slice(MAX_RECIPIENT_COUNT), ...invalidEntries].join(', '),
  };
}

/** Commits after a separator or a pasted list, and not while `a@b.co` may still become `a@b.com`. */
export function changeRecipientText(
  fields: RecipientFields,
  recipientText: string,
): RecipientFields {
  const addedLength = recipientText.length - fields.recipientText.length;
  const separatorPattern = addedLength > 1 ? /[\s,;>]/ : /[\s,;>]$/;
  const changedFields = { recipients: fields.recipients, recipientText };
  const isFinished = addedLength > 0 && separatorPattern.test(recipientText);
  return isFinished ? commitRecipients(changedFields) : changedFields;
}

/** Returns the recent addresses that contain the typed text and are not chips yet. */
export function suggestRecipients(fields: RecipientFields, recentAddresses: string[]): string[] {
  if (fields.recipients.length >= MAX_RECIPIENT_COUNT) return [];
  const searchText = fields.recipientText.trim().toLowerCase();
  return removeDuplicates([...fields.recipients, ...recentAddresses])
    .slice(fields.recipients.length)
    .filter((address) => address.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
