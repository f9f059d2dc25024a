import {expect, test, type TestAccount} from './harness';
import {
  chooseSpot,
  chooseStars,
  chooseStart,
  fillMinimalSession,
  getButton,
  getVisibleText,
  openLogSession,
  saveSession,
  STEAMER_LANE,
} from './sessionSteps';

async function listServerSessions(account: TestAccount) {
  return (await account.api.get('/sessions')).data.items;
}

test('acceptance 1: a new account starts with every tab empty', async ({
  page,
  surfer: _surfer,
}) => {
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();

  await page.getByRole('tab', {name: 'Calendar'}).click();
  await expect(page.getByTestId('session-card')).toHaveCount(0);
  await page.getByRole('tab', {name: 'Gallery'}).click();
  await expect(
    page.getByText('Photos from your sessions appear here.'),
  ).toBeVisible();
  await page.getByRole('tab', {name: 'Map'}).click();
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
      .poll(() => listServerSessions(surfer))
      .toMatchObject([{spotId: STEAMER_LANE.id, stars: 4, waveHeightFt: null}]);
  });

  test('closes an untouched form without a question', async ({
    page,
    surfer: _surfer,
  }) => {
    await openLogSession(page);
    await expect(page.getByText('You’re here')).toBeVisible();
    await getButton(page, 'Close').click();

    await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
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

test('acceptance 4: a wave height of 75 blocks Save and keeps the form', async ({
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

  await expect.poll(() => listServerSessions(surfer)).toHaveLength(1);
  const [session] = await listServerSessions(surfer);
  const endMs = Date.parse(session.startAt) + 90 * 60_000;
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
    .poll(() => listServerSessions(account))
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
    .poll(() => listServerSessions(surfer))
    .toMatchObject([{startAt: expect.stringMatching(/^2025-06-30T22:30:00/)}]);
});

test('saves once on a double tap', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Save session').dblclick();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('session-card')).toHaveCount(1);
});

test('asks before closing a changed form', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

test('forgets a discarded form', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await openLogSession(page);

  await expect(getVisibleText(page, 'How was it?')).toBeVisible();
});

test('restores an unsaved form after the app is killed', async ({
  page,
  device,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Notes'}).fill('Glassy until nine');
  await chooseStars(page, 5);
  await expect(page.getByText('You have an unfinished session')).toBeAttached();

  await device.launchApp();
  await getButton(page, 'Finish it').click();

  await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue(
    'Glassy until nine',
  );
  await expect(page.getByTestId('spot-field')).toContainText('Steamer Lane');
});

test('stores and shows markup, quotes and emoji in notes as text', async ({
  page,
  surfer,
}) => {
  const notes = `<b>100%</b> "firing" 'all' day 🌊`;
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Notes'}).fill(notes);
  await saveSession(page);

  await expect(getVisibleText(page, notes)).toBeVisible();
  await expect.poll(() => listServerSessions(surfer)).toMatchObject([{notes}]);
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
    .poll(() => listServerSessions(account))
    .toMatchObject([{waveHeightFt: 3.937, notes: 'Edited'}]);
});

test('shows the same journal after a second sign-in', async ({
  page,
  surfer,
  addDevice,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);

  const tablet = await addDevice();
  await tablet.launchAppAs(surfer);

  await expect(tablet.page.getByTestId('session-card')).toContainText(
    'Steamer Lane',
  );
});

test('offers both notes after two devices edit them offline', async ({
  page,
  surfer,
  device,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);
  await expect.poll(() => listServerSessions(surfer)).toHaveLength(1);
  const [{id}] = await listServerSessions(surfer);
  await device.setOnline(false);
  await surfer.api.patch(`/sessions/${id}`, {notes: 'From the tablet'});
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Notes'}).fill('From the phone');
  await saveSession(page);

  await device.setOnline(true);
  await getButton(page, 'Keep both').click();

  await expect
    .poll(() => listServerSessions(surfer))
    .toMatchObject([{notes: 'From the phone\n\nFrom the tablet'}]);
});

test('contacts only its own server', async ({page, account, device}) => {
  const hosts = new Set<string>();
  page
    .context()
    .on('request', request => hosts.add(new URL(request.url()).host));
  page.on('websocket', socket => hosts.add(new URL(socket.url()).host));
  await device.launchAppAs(account);
  await fillMinimalSession(page);
  await saveSession(page);

  // Blob and data URLs have no host.
  hosts.delete('');
  expect([...hosts]).toEqual([new URL(page.url()).host]);
});
