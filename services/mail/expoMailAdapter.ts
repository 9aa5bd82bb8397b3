import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailService } from './mailService';

export function createExpoMail(): MailService {
  return {
    isAvailable: isAvailableAsync,
    async composeMessage({ attachmentUris, ...message }) {
      // Android passes HTML through `Html.fromHtml`, which drops tables, so the body is plain text.
      const { status } = await composeAsync({
        ...message,
        isHtml: false,
        attachments: attachmentUris,
      });
      // MailComposerModule.kt resolves `sent` for every activity result, a cancellation included.
      return Platform.OS === 'android' ? 'undetermined' : status;
    },
  };
}
