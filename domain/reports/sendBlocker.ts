import { findRecipientProblem, resolveRecipients, type RecipientProblem } from './recipients';
import type { ReportFields } from './report';
import { MAX_BODY_LENGTH, MAX_MESSAGE_BYTES } from './reportLimits';

export type SendBlocker =
  RecipientProblem['type'] | 'missingTitle' | 'missingRecipient' | 'tooLarge' | 'tooMuchText';

export interface MessageSize {
  encodedByteCount: number;
  bodyLength: number;
}

/** An invalid entry blocks Send even beside a valid one, so that nobody is silently left out. */
export function findSendBlocker(fields: ReportFields, size: MessageSize): SendBlocker | null {
  if (fields.title.trim() === '') return 'missingTitle';
  const recipientProblem = findRecipientProblem(fields);
  if (recipientProblem) return recipientProblem.type;
  if (resolveRecipients(fields).addresses.length === 0) return 'missingRecipient';
  if (size.encodedByteCount > MAX_MESSAGE_BYTES) return 'tooLarge';
  return size.bodyLength > MAX_BODY_LENGTH ? 'tooMuchText' : null;
}
