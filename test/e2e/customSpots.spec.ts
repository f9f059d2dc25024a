import type {Page} from '@playwright/test';

import {listRecords, postRecord, postSession} from './apiSteps';
import {expect, test} from './harness';
import {
  confirmPrompt,
  expectText,
  getButton,
  getField,
  openSettingsRow,
} from './pageSteps';
import {openLogSession} from './sessionSteps';

const POSITION = {lat: 36.9832, lon: -122.1561};
const THE_COVE = {
  name: 'The Cove',
  ...POSITION,
  timeZone: 'America/Los_Angeles',
};

async function startNewSpot(page: Page, name: string): Promise<void> {
  await openSettingsRow(page, 'Your spots');
  await getButton(page, 'Add a spot').click();
  await getField(page, 'Name').fill(name);
}

async function openSpotEditor(page: Page): Promise<void> {
  await openSettingsRow(page, 'Your spots');
  await page.getByRole('button', {name: THE_COVE.name}).click();
}

async function longPressMap(page: Page): Promise<void> {
  await page.getByTestId('map').click({delay: 700, position: {x: 80, y: 80}});
}

test.describe('with location', () => {
  test.use({deviceSettings: {position: POSITION}});

  test('a spot added from the picker is at the phone and is selected', async ({
    page,
    surfer,
  }) => {
    await openLogSession(page);
    await page.getByTestId('spot-field').click();
    await page.getByRole('button', {name: 'Add custom spot'}).click();

    await getField(page, 'Name').fill(THE_COVE.name);
    await getButton(page, 'Use my location').click();
    await expectText(page, '36.9832° N · 122.1561° W');
    await getButton(page, 'Save spot').click();

    await expect(page.getByTestId('spot-field')).toContainText(THE_COVE.name);
    await expect
      .poll(() => listRecords(surfer, '/spots'))
      .toMatchObject([THE_COVE]);
  });

  test('a duplicate name is refused, ignoring case and spaces', async ({
    page,
    surfer,
  }) => {
    await postRecord(surfer, '/spots', THE_COVE);
    await openSettingsRow(page, 'Your spots');
    await expectText(page, THE_COVE.name);
    await getButton(page, 'Add a spot').click();

    await getField(page, 'Name').fill(' the COVE ');
    await longPressMap(page);
    await getButton(page, 'Save spot').click();

    await expectText(page, 'You already have a spot with this name');
  });
});

test.describe('with location denied', () => {
  test.use({deviceSettings: {permissions: {location: 'denied'}}});

  test('a spot is placed on the map, with no GPS offered', async ({
    page,
    surfer,
  }) => {
    await startNewSpot(page, 'Sandbar');
    await expectText(page, 'Location is off');
    await expect(getButton(page, 'Use my location')).toBeHidden();
    await getButton(page, 'Save spot').click();
    await expectText(page, 'Touch and hold the map to show where it is');

    await longPressMap(page);
    await getButton(page, 'Save spot').click();

    await expect
      .poll(() => listRecords(surfer, '/spots'))
      .toMatchObject([{name: 'Sandbar'}]);
  });

  test('typed coordinates replace the long press', async ({page, surfer}) => {
    await startNewSpot(page, 'Equator');

    await getButton(page, 'Enter coordinates').click();
    await getField(page, 'Latitude').fill('0');
    await getField(page, 'Longitude').fill('-200');
    await getButton(page, 'Place the pin').click();
    await expectText(page, 'Enter a number from -180 to 180');
    await getField(page, 'Longitude').fill('-80,15');
    await getButton(page, 'Place the pin').click();
    await getButton(page, 'Save spot').click();

    await expect
      .poll(() => listRecords(surfer, '/spots'))
      .toMatchObject([{lat: 0, lon: -80.15}]);
  });
});

test('a spot is renamed and moved', async ({page, surfer}) => {
  await postRecord(surfer, '/spots', THE_COVE);
  await openSpotEditor(page);

  await getField(page, 'Name').fill('North Cove');
  await longPressMap(page);
  await getButton(page, 'Save spot').click();

  await expect
    .poll(() => listRecords(surfer, '/spots'))
    .toMatchObject([{name: 'North Cove'}]);
  const [spot] = await listRecords(surfer, '/spots');
  expect(spot.lat).toBeGreaterThan(THE_COVE.lat);
});

test('an unused spot is deleted', async ({page, surfer}) => {
  await postRecord(surfer, '/spots', THE_COVE);
  await openSpotEditor(page);

  await getButton(page, 'Delete spot').click();
  await confirmPrompt(page, 'Delete');

  await expectText(page, 'No custom spots yet');
});

test('a spot with a session cannot be deleted', async ({
  page,
  device,
  account,
}) => {
  await postSession(account, {
    spotId: await postRecord(account, '/spots', THE_COVE),
  });
  await device.launchAppAs(account);
  await openSpotEditor(page);
  await expect(getButton(page, '1 session')).toBeVisible();

  await getButton(page, 'Delete spot').click();

  await expectText(page, 'This spot can’t be deleted');
});

test('without a GPS fix the editor points to the map', async ({
  page,
  device,
  account,
}) => {
  await device.launchAppAs(account);
  await startNewSpot(page, 'Canyon');
  await page.evaluate(() => window.deviceControls.setPosition(null));

  await getButton(page, 'Use my location').click();

  await expectText(page, /^Your location wasn’t found/);
});
