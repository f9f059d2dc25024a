import {
  getSession,
  type SessionDetail,
} from '../../services/database/sessionList';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';

/** Returns undefined while reading, and null if the session does not exist. */
export function useSession(
  sessionId: string,
): SessionDetail | null | undefined {
  return useDatabaseQuery({
    key: ['session', sessionId],
    entities: ['session', 'spot', 'board', 'media'],
    read: database => getSession(database, sessionId),
  });
}
