import {z} from 'zod';
import {parseJson} from '../../models/json';
import type {Api} from '../api/client';
import {ApiError} from '../api/errors';

const AUTHENTICATION_CLOSE_CODES = [4401, 4410];
const eventSchema = z.object({syncVersion: z.number()});

interface EventHandlers {
  onSyncVersion(syncVersion: number): void;
  onAuthenticationFailure(): void;
}

/** Listens until the socket closes. Rejects if it closes before its first event. */
export function listenForEvents(
  api: Api,
  handlers: EventHandlers,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(
      api.describeRequest('/events').url.replace(/^http/, 'ws'),
    );
    let hasReceivedEvent = false;

    function closeSocket(): void {
      socket.close();
      // Offline, the closing handshake would not complete.
      resolve();
    }

    signal.addEventListener('abort', closeSocket);
    socket.onopen = () => socket.send(JSON.stringify({token: api.getToken()}));
    socket.onmessage = message => {
      const event = eventSchema.safeParse(parseJson(String(message.data)));
      if (event.success && !signal.aborted) {
        hasReceivedEvent = true;
        handlers.onSyncVersion(event.data.syncVersion);
      }
    };
    socket.onclose = ({code}) => {
      signal.removeEventListener('abort', closeSocket);
      if (AUTHENTICATION_CLOSE_CODES.includes(code)) {
        handlers.onAuthenticationFailure();
      }
      if (hasReceivedEvent) {
        resolve();
      } else {
        reject(
          new ApiError(
            'no_connection',
            `the event socket closed with code ${code}`,
          ),
        );
      }
    };
  });
}
