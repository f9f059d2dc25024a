// The model-written journal that each fixture holds. It puts a row in every table.
import type {PhotoEdit} from '../../models/media';
import type {SessionDraft} from '../../models/sessionDraft';
import {
  createBoard,
  deleteBoard,
  setBoardRetired,
} from '../../services/database/boards';
import {createSpot, deleteSpot} from '../../services/database/customSpots';
import {
  deleteMediaWithEdits,
  saveMediaDraft,
  savePhotoEdit,
} from '../../services/database/media';
import {
  deleteSession,
  requestCapture,
  updateSession,
} from '../../services/database/sessions';
import {logSession, readSession, ULUWATU} from '../support/journal';
import {importCsv} from '../support/logbook';
import {pickPhoto, storeDraftWithPhoto} from '../support/photos';
import {waitUntil} from '../support/realServer';
import type {TestApp} from '../support/testApp';
import {FIXTURE_FORECAST} from './fixture';

export interface SampleFiles {
  photo: Uint8Array;
  video: Uint8Array;
}

const IMPORTED_CSV = 'Date,Spot,Rating\n2024-10-20,Mundaka,5\n';
const PHOTO_EDIT: PhotoEdit = {
  crop: {x: 0.125, y: 0, w: 0.75, h: 1},
  rotation: 90,
  overlays: [
    {
      type: 'text',
      value: 'Dawn patrol',
      x: 0.5,
      y: 0.8,
      scale: 1.5,
      rotation: -4,
      color: '#FFFFFF',
    },
  ],
};

/** Attaches a photo with an edit, a video, and a photo that is then deleted. */
async function attachMedia(
  app: TestApp,
  sessionId: string,
  samples: SampleFiles,
): Promise<void> {
  const {database, media} = app.getAccount();
  const {createTemporaryFile} = app.device.files;
  const size = {width: 64, height: 48};
  const original = await pickPhoto(app, samples.photo);
  const deletedPhoto = await pickPhoto(app, samples.photo);
  const uri = createTemporaryFile('video', samples.video);
  const {attachments: videos} = await media.importPickedMedia(
    [{kind: 'video', uri, mimeType: 'video/mp4', durationS: 2, ...size}],
    1,
  );
  await saveMediaDraft(database, sessionId, {
    added: [original, deletedPhoto, ...videos],
    removedIds: [],
  });
  await deleteMediaWithEdits(database, [deletedPhoto.id]);
  const image = {uri: createTemporaryFile('edit', samples.photo), ...size};
  await savePhotoEdit(
    database,
    await media.importEditedPhoto(original.id, image, PHOTO_EDIT),
  );
}

/** Logs a session with captured and typed conditions, media, and two versions of its notes. */
async function logCompleteSession(
  app: TestApp,
  samples: SampleFiles,
): Promise<void> {
  const {database} = app.getAccount();
  const session = await logSession(database, {
    spotId: ULUWATU,
    startAt: FIXTURE_FORECAST.at,
    stars: 5,
    durationMin: 90,
    waveHeightFt: 3.937,
    manualWindKn: 0,
    notes: 'First draft',
    boardId: await createBoard(database, {
      name: 'Twin',
      type: 'fish',
      lengthIn: 70,
    }),
  });
  // Two edits of the same opened session conflict, as those of two devices do.
  await updateSession(database, session, {notes: 'From the tablet'});
  await updateSession(database, session, {
    notes: "Glassy 🌊, 100% <b>'fun'</b>",
  });
  await attachMedia(app, session.id, samples);
  await requestCapture(database, session.id);
  await waitUntil('the capture', async () => {
    const {conditions} = await readSession(database, session.id);
    return conditions.swellFt !== null;
  });
}

export async function writeSyncedRows(
  app: TestApp,
  samples: SampleFiles,
): Promise<void> {
  const {database} = app.getAccount();
  await app.controller.setPreferences({heightUnit: 'm'});
  await logCompleteSession(app, samples);
  const log = {type: 'longboard', lengthIn: null} as const;
  const boardId = await createBoard(database, {...log, name: 'Old log'});
  const reef = {lat: 43.48, lon: -1.57};
  await logSession(database, {
    spotId: await createSpot(database, {...reef, name: 'Récif'}),
    startAt: '2025-01-05T09:00:00Z',
    waveHeightFt: 0,
    boardId,
  });
  await setBoardRetired(database, boardId, true);
  await deleteBoard(
    database,
    await createBoard(database, {...log, name: 'Sold'}),
  );
  await deleteSpot(
    database,
    await createSpot(database, {...reef, name: 'Closed'}),
  );
  await deleteSession(database, (await logSession(database)).id);
  await importCsv(database, IMPORTED_CSV);
}

/** Call it offline. Returns the stored draft. */
export async function writeUnsentRows(
  app: TestApp,
  {photo}: SampleFiles,
): Promise<SessionDraft> {
  const {database, media} = app.getAccount();
  await app.controller.setPreferences({themeId: 'oled'});
  const {id} = await logSession(database, {startAt: '2026-07-02T14:00:00Z'});
  const added = [await pickPhoto(app, photo), await pickPhoto(app, photo)];
  await saveMediaDraft(database, id, {added, removedIds: []});
  const draft = await storeDraftWithPhoto(app, photo);
  // Without the service, the deleted photo's files stay listed as obsolete.
  await media.dispose();
  await deleteMediaWithEdits(database, [added[1].id]);
  return draft;
}
