import {hasQuestions} from '../../models/transfer/analysis';
import {CsvError} from '../../models/transfer/csvTable';
import {createFakeCapabilities} from '../../test/fakes/capabilities';
import {createTestDatabase} from '../../test/support/database';
import {STEAMER_LANE, ULUWATU} from '../../test/support/journal';
import {analyzeCsv, planCsv} from '../../test/support/logbook';
import {getBuiltInSpots} from '../database/builtInSpots';
import {createSpot} from '../database/customSpots';
import type {Database} from '../database/database';
import {pickCsvFile} from './importPreview';

const HEADER = 'Date,Spot,Rating,Height,Notes\n';
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(() => new Date('2026-07-01T16:00:00Z'));
});

describe('pickCsvFile', () => {
  it('refuses a file over 20 MB without reading it, and deletes its copy', async () => {
    const device = createFakeCapabilities();
    const readBytes = jest.spyOn(device.files, 'readBytes');
    const uri = await device.files.writeTemporaryText('log.csv', '');
    device.controls.documentResults.push({
      uri,
      name: 'log.csv',
      sizeBytes: 3e7,
    });

    await expect(pickCsvFile(device)).rejects.toThrow(
      new CsvError('too_large'),
    );

    expect(readBytes).not.toHaveBeenCalled();
    expect(await device.files.getTemporaryFileCount()).toBe(0);
    await device.controls.dispose();
  });
});

describe('spots', () => {
  it.each([
    ['  PANTIN ', ['es-pantin']],
    ['Teahupoo', ['pf-teahupoo']],
    ['Ulu', [ULUWATU]],
    ['long beach', ['ca-long-beach', 'us-long-beach']],
    ['My reef', []],
  ])('finds the candidates of "%s"', async (name, expected) => {
    const {spotGroups} = await analyzeCsv(
      database,
      `${HEADER}2024-04-16,${name},4`,
    );

    expect(spotGroups[0].candidates.map(spot => spot.id)).toEqual(expected);
  });

  it('matches a custom spot ignoring case and accents', async () => {
    const spotId = await createSpot(database, {
      name: 'La Peña',
      lat: 43,
      lon: -3,
    });

    const plan = await planCsv(database, `${HEADER}2024-04-16,la pena,4`);

    expect(plan.sessions[0].values.spotId).toBe(spotId);
  });

  it('asks once about a name in any spelling', async () => {
    const csv = `${HEADER}2024-04-16,Réef,4\n2024-04-17,REEF,4`;

    const {spotGroups} = await analyzeCsv(database, csv);

    expect(spotGroups).toMatchObject([{name: 'Réef', rowCount: 2}]);
  });

  it('uses one spot and one rating for a file without those columns', async () => {
    const spots = new Map(
      [...getBuiltInSpots().values()]
        .filter(spot => spot.id === STEAMER_LANE)
        .map(spot => ['', spot]),
    );

    const plan = await planCsv(database, 'Date\n2024-04-16', {spots, stars: 3});

    expect(plan.sessions[0].values).toMatchObject({
      spotId: STEAMER_LANE,
      stars: 3,
    });
  });
});

describe('dates', () => {
  it.each([
    ['2026-07-01 06:30,Uluwatu', '2026-06-30T22:30:00.000Z', 480],
    ['2026-03-07 07:00,Steamer Lane', '2026-03-07T15:00:00.000Z', -480],
    ['2026-03-07T07:00Z,Steamer Lane', '2026-03-07T07:00:00.000Z', -480],
    ['2026-06-27,Steamer Lane', '2026-06-27T19:00:00.000Z', -420],
    ['2026-07-01,Steamer Lane', '2026-07-01T16:00:00.000Z', -420],
  ])('starts %s at %s', async (cells, startAt, utcOffsetMin) => {
    const plan = await planCsv(database, `${HEADER}${cells},4`);

    expect(plan.sessions[0].values).toMatchObject({startAt, utcOffsetMin});
  });

  it('asks for the order when no date decides it', async () => {
    const csv = `${HEADER}03/04/2021,Mundaka,4`;

    const plan = await planCsv(database, csv, {dateOrder: 'monthFirst'});

    expect(hasQuestions(await analyzeCsv(database, csv))).toBe(true);
    expect(plan.sessions[0].values.startAt).toMatch(/^2021-03-04/);
  });
});

describe('rows', () => {
  it.each([
    [',Mundaka,4', 'missing', 'date'],
    ['31/02/2024,Mundaka,4', 'unreadable', 'date'],
    ['2026-07-02,Mundaka,4', 'in_future', 'date'],
    ['1949-07-02,Mundaka,4', 'out_of_range', 'date'],
    ['2024-04-17,?,4', 'missing', 'spot'],
    ['2024-04-17,My reef,4', 'unmatched_spot', 'spot'],
    ['2024-04-17,Mundaka,NA', 'missing', 'stars'],
    ['2024-04-17,Mundaka,epic', 'unreadable', 'stars'],
    ['2024-04-17,Mundaka,11', 'out_of_range', 'stars'],
    ['2024-04-17,Mundaka,4,75', 'out_of_range', 'waveHeightFt'],
    ['2024-04-17,Mundaka,4,1,5,Fun', 'extra_cells', 'date'],
  ])('rejects %s as %s', async (row, reason, field) => {
    const plan = await planCsv(
      database,
      `${HEADER}2024-04-16,Mundaka,4,3,Fun\n${row}`,
    );

    expect(plan.sessions).toHaveLength(1);
    expect(plan.rejectedRows).toMatchObject([{reason, field, row: {line: 3}}]);
  });

  it('rejects notes that are too long instead of cutting them', async () => {
    const csv = `${HEADER}2024-04-16,Mundaka,4,3,${'a'.repeat(5001)}`;

    const {rejectedRows} = await planCsv(database, csv);

    expect(rejectedRows).toMatchObject([{reason: 'too_long', field: 'notes'}]);
  });

  it.each(['NA', 'n/a', '--', '—', '?', 'NaN'])(
    'reads %s as empty',
    async marker => {
      const csv = `${HEADER}2024-04-16,Mundaka,4,${marker},${marker}\n2024-04-17,Mundaka,4,3,Fun`;

      const {sessions} = await planCsv(database, csv);

      expect(sessions[0].values).toMatchObject({
        waveHeightFt: undefined,
        notes: '',
      });
    },
  );

  it('appends unmapped columns and unreadable values to the notes', async () => {
    const csv =
      'Date,Spot,Rating,Height,Crowd,Notes\n2024-04-16,Mundaka,4,huge,Busy,Fun\n2024-04-17,Mundaka,4,3';

    const {sessions} = await planCsv(database, csv);

    expect(sessions[0].values.notes).toBe('Fun\nHeight: huge\nCrowd: Busy');
  });

  it('gives an example and a count of each interpretation', async () => {
    const csv = `${HEADER}2024-04-16 7:00,Mundaka,0,3-4\n2024-04-17 7:00,Mundaka,0,1-2`;

    const {interpretations} = await planCsv(database, csv);

    expect([...interpretations.values()]).toEqual([
      {field: 'stars', kind: 'zeroRating', text: '0', value: 1, rowCount: 2},
      {
        field: 'waveHeightFt',
        kind: 'range',
        text: '3-4',
        value: 3.5,
        rowCount: 2,
      },
    ]);
  });

  it('prefers a chosen unit to the detected one', async () => {
    const plan = await planCsv(database, `${HEADER}2024-04-16,Mundaka,4,1.2`, {
      units: {waveHeightFt: 'm', stars: 'outOf10'},
    });

    expect(plan.sessions[0].values).toMatchObject({
      waveHeightFt: 3.937,
      stars: 2,
    });
  });
});
