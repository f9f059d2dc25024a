import {postSession, postSpot, ULUWATU_DAWN} from './apiSteps';
import {expect, test} from './harness';
import {getButton, openTab} from './pageSteps';
import {deleteOpenSession, getSessionCards} from './sessionSteps';

const START_AT = '2026-03-07T15:00:00Z';
const LATER_START_AT = '2026-03-09T15:00:00Z';

test("shows 1 on a custom spot's pin and opens its session (acceptance check 8)", async ({
  account,
  device,
  page,
}) => {
  await postSession(account, {
    spotId: await postSpot(account, 'The Cove'),
    startAt: START_AT,
    notes: 'Just me and the seals',
  });
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  const pin = getButton(page, 'The Cove, 1 session');
  await expect(pin).toHaveText('1');
  await pin.click();
  await page.getByTestId('spot-callout').click();

  await expect(page.getByText('Just me and the seals')).toBeVisible();
});

test('offers to log the first session at an unused custom spot', async ({
  account,
  device,
  page,
}) => {
  await postSpot(account, 'The Cove');
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  await getButton(page, 'The Cove, 0 sessions').click();
  await page.getByTestId('spot-callout').click();

  await expect(page.getByTestId('spot-field')).toContainText('The Cove');
});

test('counts 1 on the pin and the callout after one of two sessions is deleted (acceptance check 12)', async ({
  account,
  device,
  page,
}) => {
  await postSession(account, {startAt: START_AT});
  await postSession(account, {startAt: LATER_START_AT});
  await device.launchAppAs(account);
  await openTab(page, 'Map');
  await getButton(page, 'Steamer Lane, 2 sessions').click();
  await page.getByTestId('spot-callout').click();

  await getSessionCards(page).filter({hasText: 'Mar 9'}).click();
  await deleteOpenSession(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Steamer Lane, 1 session')).toHaveText('1');
  await expect(page.getByTestId('spot-callout')).toContainText(
    '1 session · last on Mar 7',
  );
});

test('dates a Bali dawn 1 July from Los Angeles', async ({
  account,
  device,
  page,
}) => {
  await postSession(account, ULUWATU_DAWN);
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  await getButton(page, 'Uluwatu, 1 session').click();

  await expect(page.getByTestId('spot-callout')).toContainText('last on Jul 1');
});

test('fits spots on both sides of the antimeridian', async ({
  account,
  device,
  page,
}) => {
  await postSpot(account, 'Fiji reef', {
    lat: -17.9,
    lon: 177.2,
    timeZone: 'Pacific/Fiji',
  });
  await postSpot(account, 'Samoa reef', {
    lat: -14,
    lon: -171.8,
    timeZone: 'Pacific/Apia',
  });
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  const fiji = getButton(page, /^Fiji reef/);
  const samoa = getButton(page, /^Samoa reef/);
  await expect(fiji).toBeInViewport({ratio: 1});
  await expect(samoa).toBeInViewport({ratio: 1});
  const distance =
    (await samoa.boundingBox())!.x - (await fiji.boundingBox())!.x;
  expect(distance).toBeGreaterThan(200);
});

test('clusters nearby spots and separates them on a tap', async ({
  account,
  device,
  page,
}) => {
  await postSession(account, ULUWATU_DAWN);
  await postSession(account, {startAt: START_AT});
  await postSession(account, {
    startAt: LATER_START_AT,
    spotId: 'us-pleasure-point',
  });
  await device.launchAppAs(account);
  await expect(getSessionCards(page)).toHaveCount(3);
  await openTab(page, 'Map');

  await getButton(page, '2 spots, 2 sessions').click();

  await expect(getButton(page, 'Steamer Lane, 1 session')).toBeInViewport();
  await expect(getButton(page, 'Pleasure Point, 1 session')).toBeInViewport();
});

test('shows a callout for each of two spots at the same coordinates', async ({
  account,
  device,
  page,
}) => {
  await postSpot(account, 'The left');
  await postSpot(account, 'The right');
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  await getButton(page, '2 spots, 0 sessions').click();

  await expect(page.getByTestId('spot-callout')).toContainText([
    'The left',
    'The right',
  ]);
});

test('adds a spot on a long press', async ({account, device, page}) => {
  await postSession(account, {startAt: START_AT});
  await device.launchAppAs(account);
  await openTab(page, 'Map');
  await expect(getButton(page, 'Steamer Lane, 1 session')).toBeInViewport();

  await page.getByTestId('map').click({delay: 700, position: {x: 80, y: 520}});
  await page.getByRole('textbox', {name: /name/i}).fill('Inside bowl');
  await getButton(page, /^Save/).click();

  await expect(getButton(page, 'Inside bowl, 0 sessions')).toBeInViewport();
});

test('keeps its pins offline', async ({account, device, page}) => {
  await postSession(account, {startAt: START_AT});
  await device.launchAppAs(account);
  await expect(getSessionCards(page)).toHaveCount(1);
  await device.setOnline(false);
  await openTab(page, 'Map');

  await expect(getButton(page, 'Steamer Lane, 1 session')).toBeVisible();
  await expect(page.getByText(/Your pins are all here/)).toBeVisible();
});

test("moves to the phone's position on request", async ({
  account,
  device,
  page,
}) => {
  await device.launchAppAs(account);
  await openTab(page, 'Map');

  await getButton(page, 'Show where I am').click();

  await expect(getButton(page, 'You are here')).toBeInViewport();
});

test.describe('without the location permission', () => {
  test.use({deviceSettings: {permissions: {location: 'denied'}}});

  test('explains it and links to system settings', async ({
    account,
    device,
    page,
  }) => {
    await device.launchAppAs(account);
    await openTab(page, 'Map');

    await getButton(page, 'Show where I am').click();
    await expect(page.getByText('Location is turned off')).toBeVisible();
    await getButton(page, 'Open settings').click();

    expect(
      await page.evaluate(() => window.deviceControls.getSettingsOpenCount()),
    ).toBe(1);
  });
});
