import { composeAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import { createExpoMail } from './expoMailAdapter';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
}));

const MESSAGE = {
  recipients: ['gis@example.org'],
  subject: 'Valve check',
  body: '<b>Lid</b>',
  attachmentUris: ['file:///documents/photo.jpg'],
};

it('opens the composer with a plain-text body and the attachments', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.CANCELLED });

  await createExpoMail().composeMessage(MESSAGE);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['gis@example.org'],
    subject: 'Valve check',
    body: '<b>Lid</b>',
    isHtml: false,
    attachments: ['file:///documents/photo.jpg'],
  });
});

it('trusts the status "sent" on iOS only', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });

  const status = await createExpoMail().composeMessage(MESSAGE);

  expect(status).toBe(Platform.select({ ios: 'sent', android: 'undetermined' }));
});
