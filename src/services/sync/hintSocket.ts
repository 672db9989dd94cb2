import { getRetryDelayMs } from '../../domain/syncRetry';
import { MINUTE_MS } from '../../domain/time';
import type { Unsubscribe } from '../../interfaces/Clock';
import { canSendRequests, type SyncContext } from './syncContext';
import { createTimer } from './timer';

const MAX_RECONNECT_DELAY_MS = MINUTE_MS;

/** Keeps a WebSocket open. The server sends a hint on connection and after each change. */
export function createHintSocket(context: SyncContext, onHint: () => void) {
  const reconnectTimer = createTimer(context.adapters.clock, openSocket);
  let closeSocket: Unsubscribe | null = null;
  let failureCount = 0;

  function openSocket(): void {
    if (canSendRequests(context)) {
      closeSocket = context.api.openHintSocket({
        onMessage: handleMessage,
        onClose: handleClose,
      });
    }
  }

  function handleMessage(): void {
    failureCount = 0;
    onHint();
  }

  function handleClose(): void {
    closeSocket = null;
    failureCount += 1;
    reconnectTimer.restart(
      Math.min(getRetryDelayMs(failureCount), MAX_RECONNECT_DELAY_MS),
    );
    if (failureCount === 1) {
      // The server closes the socket of a revoked device. A pull finds that out.
      onHint();
    }
  }

  function closeConnection(): void {
    reconnectTimer.cancel();
    closeSocket?.();
    closeSocket = null;
  }

  /** Replaces the socket, which can die unnoticed when the network or the token changes. */
  function reopenConnection(): void {
    closeConnection();
    failureCount = 0;
    openSocket();
  }

  return { reopenConnection, closeConnection };
}
