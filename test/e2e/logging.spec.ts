import {expectRecordCount, listRecords, STEAMER_LANE} from './apiSteps';
import {expect, test} from './harness';
import {expectText, getButton, openTab} from './pageSteps';
import {
  chooseSpot,
  chooseStars,
  chooseStart,
  fillMinimalSession,
  openLogSession,
  saveSession,
} from './sessionSteps';

test('a new account starts with every tab empty (acceptance check 1)', async ({
  page,
  surfer: _surfer,
}) => {
  await expectText(page, 'No sessions yet');

  await openTab(page, 'Calendar');
  await expectText(page, 'No sessions this month');
  await expect(page.getByTestId('session-dot')).toHaveCount(0);
  await openTab(page, 'Gallery');
  await expect(
    page.getByText('Photos from your sessions appear here.'),
  ).toBeVisible();
  await openTab(page, 'Map');
  await expectText(page, 'No spots yet');
  await expect(page.getByTestId('map').getByRole('button')).toHaveCount(0);
});

test.describe('at a spot', () => {
  test.use({deviceSettings: {position: STEAMER_LANE}});

  test('logs a session in three taps', async ({page, surfer}) => {
    await getButton(page, 'Log a session').tap();
    await expect(page.getByText('You’re here')).toBeVisible();
    await page.getByRole('radio', {name: '4 stars'}).tap();
    await getButton(page, 'Save session').tap();

    await expect(
      page.getByRole('heading', {name: 'Steamer Lane'}),
    ).toBeVisible();
    await expect
      .poll(() => listRecords(surfer, '/sessions'))
      .toMatchObject([{spotId: STEAMER_LANE.id, stars: 4, waveHeightFt: null}]);
  });

  test('closes an untouched form without a question', async ({
    page,
    surfer: _surfer,
  }) => {
    await openLogSession(page);
    await expect(page.getByText('You’re here')).toBeVisible();
    await getButton(page, 'Close').click();

    await expectText(page, 'No sessions yet');
  });
});

test('offers nearby spots as chips when the phone is at none', async ({
  page,
  surfer: _surfer,
}) => {
  await openLogSession(page);
  await getButton(page, "Cowell's").click();

  await expect(page.getByTestId('spot-field')).toContainText("Cowell's");
});

test('a wave height of 75 blocks Save and keeps the form (acceptance check 4)', async ({
  page,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Wave height'}).fill('75');
  await getButton(page, 'Save session').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Wave height must be 0–60 ft',
  );
  await expect(page.getByRole('textbox', {name: 'Wave height'})).toHaveValue(
    '75',
  );
});

test('names the spot and the stars when both are missing', async ({
  page,
  surfer: _surfer,
}) => {
  await openLogSession(page);
  await getButton(page, 'Save session').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Choose where you surfed',
    'Tap a star to rate it',
  ]);
});

test('refuses a start that is more than an hour ahead', async ({
  page,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await chooseStart(page, `${new Date().getFullYear() + 2}-01-01T08:00`);
  await getButton(page, 'Save session').click();

  await expect(page.getByRole('alert')).toHaveText(
    'That start time hasn’t happened yet',
  );
});

test('moves an untouched start back by the duration', async ({
  page,
  surfer,
}) => {
  const beforeMs = Date.now();
  await fillMinimalSession(page);
  await getButton(page, '1.5 h').click();
  await saveSession(page);

  await expectRecordCount(surfer, '/sessions', 1);
  const [session] = await listRecords(surfer, '/sessions');
  const endMs = Date.parse(String(session.startAt)) + 90 * 60_000;
  expect(endMs).toBeGreaterThanOrEqual(beforeMs);
  expect(endMs).toBeLessThanOrEqual(Date.now());
});

test('stores a start from before a daylight saving change with its own offset', async ({
  page,
  account,
  device,
}) => {
  await page.clock.install({time: new Date('2026-03-08T20:00:00Z')});
  await device.launchAppAs(account);
  await fillMinimalSession(page);
  await chooseStart(page, '2026-03-07T07:00');
  await saveSession(page);

  await expect
    .poll(() => listRecords(account, '/sessions'))
    .toMatchObject([
      {
        startAt: expect.stringMatching(/^2026-03-07T15:00:00/),
        utcOffsetMin: -480,
      },
    ]);
});

test('keeps a chosen clock time when the spot moves to another time zone', async ({
  page,
  surfer,
}) => {
  await openLogSession(page);
  await chooseStart(page, '2025-07-01T06:30');
  await chooseSpot(page, 'Uluwatu');
  await chooseStars(page, 5);
  await saveSession(page);

  await expect
    .poll(() => listRecords(surfer, '/sessions'))
    .toMatchObject([{startAt: expect.stringMatching(/^2025-06-30T22:30:00/)}]);
});

test('stores and shows markup, quotes and emoji in notes as text', async ({
  page,
  surfer,
}) => {
  const notes = `<b>100%</b> "firing" 'all' day 🌊`;
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Notes'}).fill(notes);
  await saveSession(page);

  await expectText(page, notes);
  await expect
    .poll(() => listRecords(surfer, '/sessions'))
    .toMatchObject([{notes}]);
});

test('keeps a height typed in meters when only the notes are edited', async ({
  page,
  account,
  device,
}) => {
  await account.api.patch('/account', {heightUnit: 'm'});
  await device.launchAppAs(account);
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Wave height'}).fill('1,2');
  await saveSession(page);
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Notes'}).fill('Edited');
  await saveSession(page);

  await expect
    .poll(() => listRecords(account, '/sessions'))
    .toMatchObject([{waveHeightFt: 3.937, notes: 'Edited'}]);
});
