// The queue is the set of sessions whose capture is outstanding, so it needs no
// table of its own and survives a restart.
import {and, desc, eq, gte} from 'drizzle-orm';
import {
  CAPTURE_RETRY_PERIOD_MS,
  combineCaptures,
  FAILED_REPORT,
  getMatchingCapture,
  isCaptureOutstanding,
} from '../../models/capture';
import type {CapturedConditions} from '../../models/conditions';
import type {SurfSession} from '../../models/session';
import type {Spot} from '../../models/spot';
import type {Api} from '../api/client';
import {ApiError} from '../api/errors';
import {spotColumns} from '../database/columns';
import type {Database} from '../database/database';
import {sessionStore} from '../database/records';
import {sessions, spots} from '../database/schema';
import {modifySession} from '../database/sessions';
import {fetchConditions} from './fetchConditions';

interface CaptureRequest {
  sessionId: string;
  startAt: string;
  spot: Spot;
}

function listCaptureRequests(database: Database): Promise<CaptureRequest[]> {
  const earliestRequest = new Date(
    database.getNow().getTime() - CAPTURE_RETRY_PERIOD_MS,
  );
  return database.orm
    .select({
      sessionId: sessions.id,
      startAt: sessions.startAt,
      spot: spotColumns,
    })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(
      and(
        eq(sessions.isCaptureOutstanding, true),
        gte(sessions.captureRequestedAt, earliestRequest.toISOString()),
      ),
    )
    .orderBy(desc(sessions.captureRequestedAt));
}

async function fetchOrFail(
  api: Api,
  {spot, startAt}: CaptureRequest,
  signal?: AbortSignal,
): Promise<CapturedConditions> {
  try {
    return await fetchConditions(api, spot, startAt, signal);
  } catch (error) {
    if (error instanceof ApiError && error.isRefusal) {
      return {...FAILED_REPORT, spotId: spot.id, startAt, fetchedAt: startAt};
    }
    throw error;
  }
}

function getCaptureChanges(
  session: SurfSession,
  capture: CapturedConditions,
  now: Date,
): Partial<SurfSession> {
  const isCurrent =
    getMatchingCapture({...session, capturedConditions: capture}) !== null;
  if (
    session.captureRequestedAt === null ||
    !isCurrent ||
    !isCaptureOutstanding(session)
  ) {
    return {};
  }
  // The request can come from a device whose clock is ahead of this one.
  const fetchedMs = Math.max(
    now.getTime(),
    Date.parse(session.captureRequestedAt),
  );
  return {
    capturedConditions: {
      ...combineCaptures(getMatchingCapture(session), capture),
      fetchedAt: new Date(fetchedMs).toISOString(),
    },
  };
}

function storeCapture(
  database: Database,
  sessionId: string,
  capture: CapturedConditions,
): Promise<void> {
  return database.write(async transaction => {
    const [session] = await sessionStore.load(transaction, [sessionId]);
    if (session) {
      await modifySession(transaction, sessionId, stored =>
        getCaptureChanges(stored, capture, transaction.context.now),
      );
    }
  });
}

/** Fetches every outstanding capture, newest first. Rejects if any remains. */
export async function captureOutstandingConditions(
  database: Database,
  api: Api,
  signal?: AbortSignal,
): Promise<void> {
  let lastError: ApiError | null = null;
  for (const request of await listCaptureRequests(database)) {
    try {
      await storeCapture(
        database,
        request.sessionId,
        await fetchOrFail(api, request, signal),
      );
    } catch (error) {
      if (!(error instanceof ApiError) || error.affectsEveryRequest) {
        throw error;
      }
      lastError = error;
    }
  }
  if (lastError) {
    throw lastError;
  }
}
