// What a surfer does to the journal. Each edit goes through the app's own functions.
import {HOUR_MS} from '../../models/localTime';
import {getChangedValues} from '../../models/merge';
import type {SessionValues, SurfSession} from '../../models/session';
import {
  createBoard,
  deleteBoard,
  listBoards,
  setBoardRetired,
  updateBoard,
} from '../../services/database/boards';
import {
  createSpot,
  deleteSpot,
  updateSpot,
} from '../../services/database/customSpots';
import {
  boardStore,
  sessionStore,
  spotStore,
} from '../../services/database/records';
import {listSessions} from '../../services/database/sessionList';
import {
  chooseNotes,
  deleteSession,
  updateSession,
} from '../../services/database/sessions';
import {listCustomSpots} from '../../services/database/spots';
import {deleteMediaItems} from '../../services/database/tombstones';
import {
  insertPhotoRow,
  logSession,
  STEAMER_LANE,
  ULUWATU,
} from '../support/journal';
import type {SimulatedDevice} from './device';
import type {EditLog} from './editLog';
import type {Random} from './random';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
// Few names, so that two devices often choose the same one.
const SPOT_NAMES = ['Reef', 'Point', 'Jetty'];

export interface StepContext {
  device: SimulatedDevice;
  random: Random;
  log: EditLog;
}

async function pickSession({device, random}: StepContext) {
  return random.pickItem((await listSessions(device.database)).items);
}

async function pickUnusedSpotName({
  device,
  random,
}: StepContext): Promise<string | undefined> {
  const usedNames = (await listCustomSpots(device.database)).map(
    spot => spot.name,
  );
  return random.pickItem(SPOT_NAMES.filter(name => !usedNames.includes(name)));
}

async function createSessionValues({
  device: {database},
  random,
  log,
}: StepContext) {
  const customSpotIds = (await listCustomSpots(database)).map(spot => spot.id);
  const boardIds = (await listBoards(database)).map(board => board.id);
  const number = log.createNumber();
  return {
    spotId: random.pickItem([...customSpotIds, ULUWATU]) ?? STEAMER_LANE,
    boardId: random.pickItem([...boardIds, null]) ?? null,
    startAt: new Date(
      database.getNow().getTime() - random.getInteger(72) * HOUR_MS,
    ).toISOString(),
    stars: 1 + random.getInteger(5),
    durationMin: number,
    manualWindKn: random.isHit(0.3) ? null : number / 10,
  };
}

export async function addSession(context: StepContext): Promise<void> {
  const values = await createSessionValues(context);
  const session = await logSession(context.device.database, values);
  context.log.sessionIds.add(session.id);
  context.log.recordEdit(values, null, session);
}

export async function openForm(context: StepContext): Promise<void> {
  context.device.openedSession = (await pickSession(context))?.session ?? null;
}

export async function saveForm(context: StepContext): Promise<void> {
  const {device, random, log} = context;
  const opened: SurfSession | undefined =
    device.openedSession ?? (await pickSession(context))?.session;
  device.openedSession = null;
  const entries = Object.entries(await createSessionValues(context)).filter(
    () => random.isHit(0.35),
  );
  const notes = random.isHit(0.5) ? `Note ${log.createNumber()}` : undefined;
  await device.database.write(async transaction => {
    const [before] = opened
      ? await sessionStore.load(transaction, [opened.id])
      : [];
    if (!opened || !before) {
      return;
    }
    const changes = getChangedValues<SessionValues>(
      opened,
      Object.fromEntries(entries),
    );
    await updateSession(transaction, opened, {...changes, notes});
    const [after] = await sessionStore.load(transaction, [opened.id]);
    // The start time shares its register with the offset, which a new spot can change.
    const startTime =
      after.utcOffsetMin === before.utcOffsetMin
        ? {}
        : {startAt: before.startAt};
    log.recordEdit({...startTime, ...changes}, before, after);
    if (notes !== undefined) {
      log.recordNotes(opened.id, notes, [opened.notes]);
    }
  });
}

export async function resolveNotes(context: StepContext): Promise<void> {
  const session = (await pickSession(context))?.session;
  if (session && session.noteVersions.length > 1) {
    const text = `Choice ${context.log.createNumber()}`;
    await chooseNotes(context.device.database, session, text);
    context.log.recordNotes(
      session.id,
      text,
      session.noteVersions.map(version => version.text),
    );
  }
}

export async function removeSession(context: StepContext): Promise<void> {
  const session = (await pickSession(context))?.session;
  if (session) {
    await deleteSession(context.device.database, session.id);
    context.log.deletedIds.add(session.id);
  }
}

export async function attachPhoto(context: StepContext): Promise<void> {
  const session = (await pickSession(context))?.session;
  if (session) {
    const {database, capabilities} = context.device;
    const localPath = `media/${context.log.createNumber()}.png`;
    const uri = capabilities.files.createTemporaryFile(
      'photo.png',
      ONE_PIXEL_PNG,
    );
    await capabilities.files.moveToDocuments(uri, localPath);
    const photo = await insertPhotoRow(database, session.id, {
      localPath,
      width: 1,
      height: 1,
      uploadState: 'queued',
    });
    context.log.sessionIdByMediaId.set(photo.id, session.id);
  }
}

export async function removePhoto(context: StepContext): Promise<void> {
  const photo = context.random.pickItem(
    (await pickSession(context))?.media ?? [],
  );
  if (photo) {
    await deleteMediaItems(context.device.database, [photo.id]);
    context.log.deletedIds.add(photo.id);
  }
}

export async function changeBoards({
  device: {database},
  random,
  log,
}: StepContext): Promise<void> {
  const board = random.pickItem([...(await listBoards(database)), undefined]);
  const values = {name: `Board ${log.createNumber()}`};
  if (!board) {
    const id = await createBoard(database, {
      ...values,
      type: 'fish',
      lengthIn: null,
    });
    log.recordEdit(values, null, (await boardStore.load(database, [id]))[0]);
  } else if (board.sessionCount === 0 && random.isHit(0.5)) {
    await deleteBoard(database, board.id);
  } else if (random.isHit(0.3)) {
    await setBoardRetired(database, board.id, !board.retired);
  } else {
    const [before] = await boardStore.load(database, [board.id]);
    await updateBoard(database, board, values);
    log.recordEdit(
      values,
      before,
      (await boardStore.load(database, [board.id]))[0],
    );
  }
}

export async function changeSpots(context: StepContext): Promise<void> {
  const {
    device: {database},
    random,
    log,
  } = context;
  const spot = random.pickItem([
    ...(await listCustomSpots(database)),
    undefined,
  ]);
  const name = await pickUnusedSpotName(context);
  const offsetDeg = log.createNumber() / 100;
  const location = {lat: 34 + offsetDeg, lon: -120 - offsetDeg};
  if (spot?.sessionCount === 0 && random.isHit(0.5)) {
    await deleteSpot(database, spot.id);
  } else if (spot) {
    const values = name !== undefined && random.isHit(0.5) ? {name} : location;
    const [before] = await spotStore.load(database, [spot.id]);
    await updateSpot(database, spot, values);
    log.recordEdit(
      values,
      before,
      (await spotStore.load(database, [spot.id]))[0],
    );
  } else if (name !== undefined) {
    const id = await createSpot(database, {name, ...location});
    log.recordEdit(
      {name, ...location},
      null,
      (await spotStore.load(database, [id]))[0],
    );
  }
}
