import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {getConditionsSnapshot} from './conditionsSnapshot';

interface SnapshotCase {
  name: string;
  now: string;
  session: object;
  capture: object | null;
  expected: object;
}

const {defaults, cases} = JSON.parse(
  readFileSync(
    join(__dirname, '../test/vectors/conditions-snapshot.json'),
    'utf8',
  ),
);

it.each<SnapshotCase>(cases)('$name', ({now, session, capture, expected}) => {
  const capturedConditions = capture && {...defaults.capture, ...capture};

  expect(
    getConditionsSnapshot(
      {...defaults.session, ...session, capturedConditions},
      new Date(now),
    ),
  ).toMatchObject(expected);
});
