export interface MailMessage {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  /** Each attachment is named after the last segment of its URI. */
  attachmentUris: string[];
}

/** `undetermined` means that the composer closed without telling what the user did. */
export type MailStatus = 'sent' | 'saved' | 'cancelled' | 'undetermined';

export interface MailService {
  /** False without an Apple Mail account on iOS, and without a mail app on Android. */
  isAvailable(): Promise<boolean>;
  /** Opens the device's composer and resolves when it closes. */
  composeMessage(message: MailMessage): Promise<MailStatus>;
}
