import {setImmediate} from 'node:timers/promises';
import {DAY_MS, HOUR_MS} from '../../models/localTime';
import {getSession} from '../../services/database/sessionList';
import {countUnsentChanges} from '../../services/sync/status';
import type {SimulatedDevice} from './device';
import * as edits from './edits';
import type {StepContext} from './edits';

const CLOCK_SKEWS_MS = [
  0,
  0,
  2 * HOUR_MS,
  -3 * DAY_MS,
  400 * DAY_MS,
  -2000 * DAY_MS,
];
const MAX_DRAIN_ROUND_COUNT = 10;

type Step = (context: StepContext) => Promise<unknown>;

async function syncDevice({
  device,
}: Pick<StepContext, 'device'>): Promise<void> {
  await device.push();
  await device.upload();
  await device.pull();
}

/** Edits a session again while its request is in flight. */
async function editDuringPush(context: StepContext): Promise<void> {
  const {device} = context;
  await edits.openForm(context);
  const {openedSession} = device;
  await edits.saveForm(context);
  const push = device.push();
  // One turn of the event loop lets the push read the row, and is too short for a response.
  await setImmediate();
  device.openedSession =
    openedSession &&
    ((await getSession(device.database, openedSession.id))?.session ?? null);
  await edits.saveForm(context);
  await push;
}

const WEIGHTED_STEPS: [number, Step][] = [
  [5, edits.addSession],
  [3, edits.openForm],
  [12, edits.saveForm],
  [2, edits.resolveNotes],
  [2, edits.removeSession],
  [2, edits.attachPhoto],
  [1, edits.removePhoto],
  [5, edits.changeBoards],
  [5, edits.changeSpots],
  [10, syncDevice],
  [4, editDuringPush],
  [3, ({device}) => device.push()],
  [6, ({device}) => device.pull()],
  [1, ({device}) => device.capture()],
  [
    3,
    context =>
      Promise.all([
        context.device.push(),
        context.device.pull(),
        edits.saveForm(context),
      ]),
  ],
  [2, ({device}) => device.deliverDelayedRequests()],
  [2, ({device}) => device.restart()],
  [3, async ({device, random}) => (device.isOnline = random.isHit(0.6))],
  [
    3,
    async ({device, random}) =>
      (device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS) ?? 0),
  ],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) =>
  Array<Step>(weight).fill(step),
);

export function runRandomStep(context: StepContext): Promise<unknown> {
  return STEPS[context.random.getInteger(STEPS.length)](context);
}

async function countUnsent(devices: SimulatedDevice[]): Promise<number> {
  const counts = await Promise.all(
    devices.map(device => countUnsentChanges(device.database)),
  );
  return counts.reduce((sum, {unsentCount}) => sum + unsentCount, 0);
}

/** Repairs the network, and syncs until nothing is unsent. Returns the count that remains. */
export async function drainDevices(
  devices: SimulatedDevice[],
): Promise<number> {
  for (const device of devices) {
    device.isOnline = true;
    device.faultProbability = 0;
    await device.deliverDelayedRequests();
  }
  for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.pull();
    }
    if ((await countUnsent(devices)) === 0) {
      break;
    }
    for (const device of devices) {
      await syncDevice({device});
    }
  }
  return countUnsent(devices);
}
