import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {mergeBoards} from './board';
import {mergeRegisters} from './merge';
import {mergeSessions} from './session';
import {SPOT_REGISTERS} from './spot';
import type {CustomSpotRecord} from './spot';
import {createTimestamp} from './timestamps';

const MERGE_FUNCTIONS = {
  session: mergeSessions,
  board: mergeBoards,
  spot: (stored: CustomSpotRecord, incoming: CustomSpotRecord) =>
    mergeRegisters(SPOT_REGISTERS, stored, incoming),
};

interface MergeCase {
  name: string;
  entity: keyof typeof MERGE_FUNCTIONS;
  stored: object;
  incoming: object;
  expected: object;
}

const vectors = JSON.parse(
  readFileSync(join(__dirname, '../test/vectors/merge.json'), 'utf8'),
);

it.each<MergeCase>(vectors.cases)(
  '$name',
  ({entity, stored, incoming, expected}) => {
    const defaults = vectors.defaults[entity];

    expect(
      MERGE_FUNCTIONS[entity](
        {...defaults, ...stored},
        {...defaults, ...incoming},
      ),
    ).toEqual({...defaults, ...expected});
  },
);

it.each([
  ['ahead of', '000000000000100:tablet', '000000000000500:phone'],
  ['behind', '000000000000900:tablet', '000000000000901:phone'],
])(
  'timestamps a write whose clock is %s the previous timestamp',
  (_case, previous, expected) => {
    expect(
      createTimestamp({now: new Date(500), deviceId: 'phone'}, previous),
    ).toBe(expected);
  },
);
