// SIMULATION_SEED_COUNT and SIMULATION_FIRST_SEED select other seeds.
import {MINUTE_MS} from '../../models/localTime';
import {backUpAccount} from '../support/accountBackup';
import {
  SERVER_STARTUP_TIMEOUT_MS,
  startRealServer,
} from '../support/realServer';
import type {RealServer} from '../support/realServer';
import {authenticateAccount} from '../support/testAccount';
import {SimulatedDevice} from './device';
import {EditLog} from './editLog';
import {readJournalSnapshot} from './journalSnapshot';
import type {JournalSnapshot} from './journalSnapshot';
import {createRandom} from './random';
import {drainDevices, runRandomStep} from './schedule';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);
const STEP_COUNT = 100;
const START_TIME_MS = Date.parse('2026-06-01T00:00:00Z');

let server: RealServer;
let devices: SimulatedDevice[] = [];

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_STARTUP_TIMEOUT_MS);
afterEach(() => Promise.all(devices.map(device => device.dispose())));
afterAll(() => server.stop());

function expectNoLostEdit(journal: JournalSnapshot, log: EditLog): void {
  expect(journal.sessions.map(({id}) => id)).toEqual(
    log.getExpectedSessionIds(),
  );
  expect(journal.media.map(({id}) => id)).toEqual(log.getExpectedMediaIds());
  for (const record of [...journal.sessions, ...journal.boards]) {
    expect(record).toMatchObject(log.getExpectedValues(record.id));
  }
  for (const spot of journal.spots) {
    // The server may have added a numeric suffix to the name.
    expect({...spot, name: spot.name.split(' ')[0]}).toMatchObject(
      log.getExpectedValues(spot.id),
    );
  }
  for (const {id, noteVersions} of journal.sessions) {
    expect(noteVersions.map(({text}) => text).sort()).toEqual(
      log.getExpectedNotes(id),
    );
  }
}

function expectEntityRulesToHold({
  sessions,
  boards,
  spots,
}: JournalSnapshot): void {
  const referencedIds = sessions.flatMap(session => [
    session.spotId,
    session.boardId,
  ]);
  const deletedParents = [...boards, ...spots].filter(parent => parent.deleted);
  expect(
    deletedParents.filter(parent => referencedIds.includes(parent.id)),
  ).toEqual([]);
  const spotNames = spots.filter(spot => !spot.deleted).map(spot => spot.name);
  expect(spotNames).toEqual([...new Set(spotNames)]);
}

it.each(SEEDS)(
  'three devices converge without loss for seed %i',
  async seed => {
    const {apiUrl, databaseUrl} = server.config;
    const {accessToken, user} = await authenticateAccount(apiUrl, 'signup');
    const random = createRandom(seed);
    const log = new EditLog();
    let timeMs = START_TIME_MS;
    const createDevice = () =>
      SimulatedDevice.create({
        apiUrl,
        accessToken,
        random,
        getTimeMs: () => timeMs,
      });
    devices = await Promise.all([
      createDevice(),
      createDevice(),
      createDevice(),
    ]);
    devices.forEach(device => (device.faultProbability = 0.1));

    async function runSteps(stepCount: number): Promise<void> {
      for (let step = 0; step < stepCount; step++) {
        timeMs += random.getInteger(3) * MINUTE_MS;
        await runRandomStep({
          device: devices[random.getInteger(3)],
          random,
          log,
        });
      }
    }

    await runSteps(STEP_COUNT * 0.3);
    // Only some seeds restore, because the resend that follows would hide a lost outbox entry.
    const restore =
      seed % 4 === 0 ? await backUpAccount(databaseUrl, user.id) : null;
    await runSteps(STEP_COUNT * 0.4);
    await restore?.();
    await runSteps(STEP_COUNT * 0.3);

    // A new device downloads exactly what the server has.
    devices.push(await createDevice());
    expect(await drainDevices(devices)).toBe(0);
    const journals = await Promise.all(
      devices.map(device => readJournalSnapshot(device.database)),
    );
    const serverJournal = journals[3];
    expect(journals).toEqual(Array(4).fill(serverJournal));
    expectNoLostEdit(serverJournal, log);
    expectEntityRulesToHold(serverJournal);
  },
  120_000,
);
