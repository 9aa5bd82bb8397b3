import type { CSSProperties, ReactElement } from 'react';
import { create } from 'zustand';

import type { MailMessage, MailStatus } from '@/services/mail/mailService';

import type { StoredFile } from './fileStandIn';

interface OpenMessage extends MailMessage {
  attachments: StoredFile[];
  close(status: MailStatus): void;
}

const useOpenMessage = create<{ message: OpenMessage | null }>(() => ({ message: null }));

const CLOSE_BUTTONS: { label: string; status: MailStatus }[] = [
  { label: 'Send email', status: 'sent' },
  { label: 'Discard email', status: 'cancelled' },
  { label: 'Close as on Android', status: 'undetermined' },
];

const STYLES = {
  page: { position: 'fixed', inset: 0, zIndex: 10, overflow: 'auto', background: 'white' },
  message: { maxWidth: 720, margin: 'auto', padding: 16, font: '15px/1.45 sans-serif' },
  toolbar: { display: 'flex', gap: 8 },
  button: { flex: 1, minHeight: 48, font: 'inherit', borderRadius: 8, background: 'gainsboro' },
  subject: { margin: '16px 0 4px', fontSize: 20, fontWeight: 'bold', overflowWrap: 'anywhere' },
  body: {
    marginTop: 12,
    padding: '12px 0',
    borderBlock: '1px solid silver',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'anywhere',
  },
  attachment: { display: 'block', padding: '14px 0', color: 'navy' },
  image: { display: 'block', maxWidth: '100%', maxHeight: 720 },
} satisfies Record<string, CSSProperties>;

export function showMailPreview(
  message: MailMessage,
  attachments: StoredFile[],
): Promise<MailStatus> {
  return new Promise((resolve) => {
    function close(status: MailStatus): void {
      useOpenMessage.setState({ message: null });
      resolve(status);
    }
    useOpenMessage.setState({ message: { ...message, attachments, close } });
  });
}

/** Stands for the mail composer, and shows the message as its recipient would see it. */
export function MailPreview(): ReactElement | null {
  const { message } = useOpenMessage();
  if (!message) return null;
  return (
    <div role="dialog" aria-label="Email preview" style={STYLES.page}>
      <article style={STYLES.message}>
        <div style={STYLES.toolbar}>
          {CLOSE_BUTTONS.map(({ label, status }) => (
            <button key={status} style={STYLES.button} onClick={() => message.close(status)}>
              {label}
            </button>
          ))}
        </div>
        <h1 style={STYLES.subject}>{message.subject}</h1>
        <p>To: {message.recipients.join(', ')}</p>
        <p style={STYLES.body}>{message.body}</p>
        {message.attachments.map(({ name, uri, byteCount }) => (
          <a key={name} href={uri} download={name} style={STYLES.attachment}>
            {name.endsWith('.jpg') && <img src={uri} alt="" style={STYLES.image} />}
            {name} ({Math.ceil(byteCount / 1000)} kB)
          </a>
        ))}
      </article>
    </div>
  );
}
