import type { ConnectionListener, ReceiverTransport } from '@/services/receiver/receiverTransport';
import type { Unsubscribe } from '@/services/subscription';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** Connects, and connects again with exponential backoff after each close, until unsubscribed. */
export function maintainConnection(
  transport: ReceiverTransport,
  receiverId: string,
  listener: ConnectionListener,
): Unsubscribe {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: Unsubscribe;

  function openConnection(): void {
    closeConnection = transport.openConnection(receiverId, {
      onOpen: listener.onOpen,
      onData(bytes) {
        // Only data resets the backoff: a link that opens and drops at once has not recovered.
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        listener.onData(bytes);
      },
      onClose(reason) {
        retryTimer = setTimeout(openConnection, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        listener.onClose(reason);
      },
    });
  }

  openConnection();
  return () => {
    clearTimeout(retryTimer);
    closeConnection();
  };
}
