import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { MailMessage, MailService, MailStatus } from '@/services/mail/mailService';

export interface ComposedMessage extends MailMessage {
  attachments: { fileName: string; content: Buffer }[];
}

export interface FakeMail extends MailService {
  hasAccount: boolean;
  /** What the composer reports when it closes. */
  status: MailStatus;
  /** Every message that the composer was opened with. */
  messages: ComposedMessage[];
}

/** Like the iOS composer, it reads each attachment as it opens and fails on a missing file. */
export function createFakeMail(): FakeMail {
  const mail: FakeMail = {
    hasAccount: true,
    status: 'sent',
    messages: [],
    isAvailable: async () => mail.hasAccount,
    async composeMessage(message) {
      if (!mail.hasAccount) throw new Error('Mail services are not available');
      const attachments = message.attachmentUris.map((uri) => {
        const filePath = fileURLToPath(uri);
        return { fileName: path.basename(filePath), content: readFileSync(filePath) };
      });
      mail.messages.push({ ...message, attachments });
      return mail.status;
    },
  };
  return mail;
}
