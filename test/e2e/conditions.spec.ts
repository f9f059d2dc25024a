import type {Page} from '@playwright/test';

import {STEAMER_LANE} from './apiSteps';
import {expect, importSampleForecast, isolatedTest, test} from './harness';
import {getButton, getVisibleText} from './pageSteps';
import {
  chooseStart,
  fillMinimalSession,
  getConditionsPanel,
  saveSession,
} from './sessionSteps';

const ACCEPTANCE_TIMEOUT = {timeout: 10_000};
const TIDE_VALUE = /^Tide: -?\d/;

async function logOldSession(page: Page) {
  const date = new Date(Date.now() - 10 * 86_400_000)
    .toISOString()
    .slice(0, 10);
  await fillMinimalSession(page);
  await chooseStart(page, `${date}T07:00`);
  await saveSession(page);
}

async function typeCondition(
  page: Page,
  source: string,
  label: string,
  text: string,
) {
  await getButton(page, new RegExp(`^${source}:`)).click();
  await page.getByRole('textbox', {name: label, exact: true}).fill(text);
  await getButton(page, 'Done').click();
}

test('a minimal session gets its tide (acceptance check 2)', async ({
  page,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);

  await expect(
    getConditionsPanel(page, /^conditions-(complete|partial)$/),
  ).toBeVisible(ACCEPTANCE_TIMEOUT);
  await expect(getButton(page, TIDE_VALUE)).toBeVisible();
});

test('an offline session fills in after reconnecting (acceptance check 3)', async ({
  page,
  device,
  surfer: _surfer,
}) => {
  await device.setOnline(false);
  await fillMinimalSession(page);
  await saveSession(page);
  await expect(getConditionsPanel(page, 'pending')).toContainText(
    'Waiting for a connection',
  );

  await device.setOnline(true);

  await expect(getButton(page, TIDE_VALUE)).toBeVisible();
});

test('an old session is not looked up and can be filled in by hand (acceptance check 5)', async ({
  page,
  surfer: _surfer,
}) => {
  await logOldSession(page);
  await expect(getConditionsPanel(page, 'manual')).toBeVisible();

  await typeCondition(page, 'Swell', 'Height', '4.5');

  await expect(getButton(page, 'Swell: 4.5 ft')).toBeVisible();
  await expect(getButton(page, 'Tide: No value')).toBeVisible();
});

test('Refresh looks up the tide of an old session', async ({
  page,
  surfer: _surfer,
}) => {
  await logOldSession(page);
  await getButton(page, 'Refresh').click();

  await expect(getButton(page, TIDE_VALUE)).toBeVisible();
});

test('a typed value outlasts Refresh, until the captured values are restored', async ({
  page,
  surfer: _surfer,
}) => {
  await logOldSession(page);
  await typeCondition(page, 'Tide', 'Height', '33');
  await getButton(page, 'Refresh').click();
  await expect(page.getByRole('slider', {name: 'Tide chart'})).toBeVisible();
  await expect(getButton(page, /^Tide: 33 ft/)).toBeVisible();

  await getButton(page, 'Use captured values').click();

  await expect(getConditionsPanel(page, 'partial')).not.toContainText('33 ft');
});

test('refuses a typed value that is out of range', async ({
  page,
  surfer: _surfer,
}) => {
  await logOldSession(page);
  await typeCondition(page, 'Wind', 'Speed', '900');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a number from 0 to 200 kn',
  );
});

test('shows zeros as values', async ({page, account, device}) => {
  await account.api.post('/sessions', {
    id: crypto.randomUUID(),
    spotId: STEAMER_LANE.id,
    startAt: '2025-01-05T15:00:00Z',
    stars: 1,
    waveHeightFt: 0,
    manualWindKn: 0,
    manualWindDirDeg: 0,
    manualTideFt: 0,
  });
  await device.launchAppAs(account);
  await page.getByTestId('session-card').click();

  await expect(getButton(page, 'Wind: 0 kn N')).toBeVisible();
  await expect(getButton(page, 'Tide: 0 ft')).toBeVisible();
  await expect(getVisibleText(page, '0 ft')).toHaveCount(2);
});

test('says why the tide is missing at a spot without a station', async ({
  page,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page, 'Punta de Lobos');
  await saveSession(page);

  await expect(
    getVisibleText(page, 'Tide: No tide station within 50 km'),
  ).toBeVisible();
});

test('reads the tide under a touch on the chart', async ({
  page,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);
  const chart = page.getByRole('slider', {name: 'Tide chart'});
  const startReading = await chart.getAttribute('aria-valuetext');

  await chart.click({position: {x: 300, y: 40}});

  await expect(chart).toContainText(/ft · \d+:\d\d/);
  await expect(chart).not.toHaveAttribute('aria-valuetext', startReading!);
});

isolatedTest(
  'a new session is complete once the store has a forecast',
  async ({page, stack, surfer: _surfer}) => {
    await importSampleForecast(stack, {location: STEAMER_LANE});
    await fillMinimalSession(page);
    await saveSession(page);

    await expect(getConditionsPanel(page, 'complete')).toContainText(
      'not a real forecast',
      ACCEPTANCE_TIMEOUT,
    );
  },
);

isolatedTest(
  'a partial session completes by itself after an import',
  async ({page, stack, surfer}) => {
    await fillMinimalSession(page);
    await saveSession(page);
    await expect(getConditionsPanel(page, 'partial')).toContainText(
      'No forecast for this time',
    );
    await expect
      .poll(
        async () =>
          (await surfer.api.get('/sessions')).data.items[0]?.conditions.status,
      )
      .toBe('partial');

    await importSampleForecast(stack, {location: STEAMER_LANE});

    await expect(getConditionsPanel(page, 'complete')).toBeVisible();
  },
);
