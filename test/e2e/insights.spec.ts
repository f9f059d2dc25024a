import {postBoard, postSession} from './apiSteps';
import {expect, test} from './harness';
import {
  expectText,
  getButton,
  getVisibleText,
  setDeviceTime,
} from './pageSteps';
import {getSessionCards, getTotals} from './sessionSteps';

test.beforeEach(async ({account, device, page}) => {
  const boardId = await postBoard(account, 'Twin fin');
  // Monday 6 to Friday 10 July 2026. The swell directions lie around north.
  for (const [index, manualSwellDirDeg] of [320, 340, 0, 20, 40].entries()) {
    await postSession(account, {
      startAt: `2026-07-${String(6 + index).padStart(2, '0')}T07:00:00-07:00`,
      durationMin: 60,
      waveHeightFt: 2 + index,
      boardId,
      manualSwellFt: 3 + index,
      manualSwellDirDeg,
      manualWindKn: 0,
      manualTideFt: index - 2,
      manualTideTrend: 'rising',
    });
  }
  await postSession(account, {
    startAt: '2026-01-10T16:00:00-08:00',
    spotId: 'us-pleasure-point',
    stars: 1,
  });
  await postSession(account, {
    startAt: '2024-07-20T08:00:00-07:00',
    spotId: 'us-capitola',
    stars: 5,
    notes: 'First green wave',
  });
  await setDeviceTime(page, '2026-07-20T19:00:00Z');
  await device.launchAppAs(account);
  await expect(page.getByTestId('on-this-day')).toBeVisible();
  await device.setOnline(false);
});

test("totals this month in Journal's header", async ({page}) => {
  await expect(getTotals(page)).toHaveText(
    /^5this month5\shin the water1spot$/,
  );
});

test("opens an earlier year's session from On this day", async ({page}) => {
  await expect(page.getByTestId('on-this-day')).toContainText('2 years ago');
  await page.getByTestId('on-this-day').click();

  await expectText(page, 'First green wave');
});

test.describe('Insights', () => {
  test.beforeEach(({page}) => getButton(page, 'Insights').click());

  test('totals 12 months, a year and all time', async ({page}) => {
    await expect(getTotals(page)).toHaveText(
      /^6sessions5\shin the water2spots3\.5avg stars$/,
    );

    await page.getByRole('radio', {name: '2026'}).click();
    await getButton(page, '2024').click();
    await expect(getTotals(page)).toHaveText('1session1spot5avg stars');

    await page.getByRole('radio', {name: 'All time'}).click();
    await expect(getTotals(page)).toHaveText(/^7sessions/);
  });

  for (const [name, sessionCount] of [
    ['July', 5],
    ['Saturday', 1],
    ['4 pm–6 pm', 1],
    ['4–6 ft', 2],
    ['Pleasure Point', 1],
    ['Twin fin', 5],
  ] as const) {
    test(`opens the sessions that ${name} counts`, async ({page}) => {
      await getButton(
        page,
        new RegExp(`^${name.replaceAll(' ', '\\s')}, ${sessionCount} session`),
      ).click();

      await expect(getSessionCards(page)).toHaveCount(sessionCount);
    });
  }

  test('opens the session of a record', async ({page}) => {
    await getButton(page, /^Biggest waves 6\sft .*Jul 10, 2026$/).click();

    await expect(getButton(page, 'Edit')).toBeVisible();
  });

  test('shows the best conditions of the most surfed spot', async ({page}) => {
    const card = page.getByRole('group', {name: 'When it’s best for you'});

    await expect(card).toContainText('from your 5 sessions with 4 or 5 stars');
    await expect(card).toContainText('Swell4–6 ftNNW–NNE');
    await expect(card).toContainText('Wind0 kn');
    await expect(card).toContainText('Tide-1 to 1 ftRising');
    await expect(card).toContainText('BoardTwin fin4 avg stars');
  });

  test('says how many sessions another spot still needs', async ({page}) => {
    await getButton(page, /Choose another spot$/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Pleasure Point'})
      .click();

    await expect(page.getByText(/^5 more sessions here/)).toBeVisible();
  });

  test("shows the best conditions atop a spot's list", async ({page}) => {
    await getButton(page, 'Steamer Lane, 5 sessions').click();

    await expect(getSessionCards(page).first()).toBeVisible();
    await expect(getVisibleText(page, 'NNW–NNE')).toBeInViewport();
  });
});
