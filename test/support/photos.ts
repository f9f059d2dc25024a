import type {Attachment} from '../../models/mediaDraft';
import {getSessionDraftKey} from '../../models/sessionDraft';
import type {SessionDraft} from '../../models/sessionDraft';
import {saveDraft} from '../../services/database/drafts';
import {saveMediaDraft} from '../../services/database/media';
import {createSessionDraft} from '../../services/database/sessionDrafts';
import {logSession, STEAMER_LANE} from './journal';
import type {TestApp} from './testApp';

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Imports a photo that the real server accepts, as a form does before it is saved. */
export async function pickPhoto(
  app: TestApp,
  content: Uint8Array = ONE_PIXEL_PNG,
): Promise<Attachment> {
  const uri = app.device.files.createTemporaryFile('photo', content);
  const {attachments} = await app
    .getAccount()
    .media.importPickedMedia([{kind: 'photo', uri}], 1);
  return attachments[0];
}

export async function logSessionWithPhoto(app: TestApp): Promise<Attachment> {
  const photo = await pickPhoto(app);
  await app.getAccount().database.write(async transaction => {
    const {id} = await logSession(transaction);
    await saveMediaDraft(transaction, id, {added: [photo], removedIds: []});
  });
  return photo;
}

/** Stores the form of a new session that is ready to be saved. */
export async function storeDraftWithPhoto(
  app: TestApp,
  content?: Uint8Array,
): Promise<SessionDraft> {
  const {database} = app.getAccount();
  const emptyDraft = await createSessionDraft(database, {}, 'UTC');
  if (!emptyDraft) {
    throw new Error('createSessionDraft must return a draft for a new session');
  }
  const values = {
    ...emptyDraft.values,
    spotId: STEAMER_LANE,
    stars: 3,
    notes: 'Unsaved',
    media: {added: [await pickPhoto(app, content)], removedIds: []},
  };
  const draft = {...emptyDraft, values};
  await saveDraft(database, getSessionDraftKey({}), draft);
  return draft;
}
