import type {Media} from '../../models/media';
import type {Attachment} from '../../models/mediaDraft';
import {listSessionMedia, saveMediaDraft} from '../../services/database/media';
import {outbox} from '../../services/database/schema';
import type {PickedMedia} from '../../services/device/types';
import {createMediaService} from '../../services/media/mediaService';
import type {MediaService} from '../../services/media/mediaService';
import {createFakeCapabilities} from '../fakes/capabilities';
import type {FakeCapabilities} from '../fakes/capabilities';
import {setUpFakeServer} from './fakeServerFixture';
import type {FakeServerFixture} from './fakeServerFixture';
import {logSession} from './journal';

export interface MediaFixture extends FakeServerFixture {
  device: FakeCapabilities;
  /** Its upload queue is not started. */
  service: MediaService;
  /** A session that has been sent to the server. */
  sessionId: string;
  pickPhoto(content?: string): PickedMedia;
  pickVideo(overrides?: {durationS?: number; mimeType?: string}): PickedMedia;
  importItems(...items: PickedMedia[]): Promise<Attachment[]>;
  /** Imports `item` and saves it to the session. */
  attachItem(item?: PickedMedia): Promise<Attachment>;
  listItems(): Promise<Media[]>;
  /** Starts a new service on the same database and files. */
  restart(): Promise<void>;
}

/** Gives each test of the file a media service on a fake phone and a fake server. */
export function setUpMediaService(): MediaFixture {
  const fixture = setUpFakeServer() as MediaFixture;

  function startService(): void {
    const {database, api, device} = fixture;
    fixture.service = createMediaService({
      database,
      api,
      device,
      directory: 'media/account',
    });
  }

  fixture.pickPhoto = (content = 'photo bytes') => ({
    kind: 'photo',
    uri: fixture.device.files.createTemporaryFile('photo.heic', content),
  });
  fixture.pickVideo = overrides => ({
    kind: 'video',
    uri: fixture.device.files.createTemporaryFile('clip.mov', 'video bytes'),
    mimeType: 'video/quicktime',
    width: 1920,
    height: 1080,
    durationS: 24,
    ...overrides,
  });
  fixture.importItems = async (...items) =>
    (await fixture.service.importPickedMedia(items, items.length)).attachments;
  fixture.attachItem = async (item = fixture.pickPhoto()) => {
    const added = await fixture.importItems(item);
    await saveMediaDraft(fixture.database, fixture.sessionId, {
      added,
      removedIds: [],
    });
    return added[0];
  };
  fixture.listItems = () =>
    listSessionMedia(fixture.database, fixture.sessionId);
  fixture.restart = async () => {
    await fixture.service.dispose();
    startService();
  };

  beforeEach(async () => {
    fixture.device = createFakeCapabilities();
    fixture.sessionId = (await logSession(fixture.database)).id;
    await fixture.database.orm.delete(outbox);
    startService();
  });
  afterEach(async () => {
    await fixture.service.dispose();
    fixture.device.controls.dispose();
    jest.restoreAllMocks();
  });
  return fixture;
}
