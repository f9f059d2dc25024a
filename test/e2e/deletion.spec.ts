import {postSession} from './apiSteps';
import {expect} from './harness';
import {getGalleryTiles, postMedia, test} from './mediaSteps';
import {getButton, openTab, setDeviceTime} from './pageSteps';
import {deleteOpenSession, getSessionCards} from './sessionSteps';

test('removes a session with two photos from all four tabs (acceptance check 12)', async ({
  account,
  device,
  page,
  getSample,
}) => {
  await postSession(account, {startAt: '2026-07-03T15:00:00Z'});
  const sessionId = await postSession(account, {
    startAt: '2026-07-17T15:00:00Z',
  });
  await postMedia(account, getSample('photo.jpg'), {sessionId});
  await postMedia(account, getSample('photo.webp'), {sessionId});
  await setDeviceTime(page, '2026-07-20T12:00:00Z');
  await device.launchAppAs(account);
  // Each tab is mounted before the delete, so it has to refresh.
  await openTab(page, 'Calendar');
  await expect(page.getByTestId('session-dot')).toHaveCount(2);
  await openTab(page, 'Gallery');
  await expect(getGalleryTiles(page)).toHaveCount(2);
  await openTab(page, 'Map');
  await expect(getButton(page, 'Steamer Lane, 2 sessions')).toBeVisible();
  await openTab(page, 'Journal');

  await getSessionCards(page).filter({hasText: 'Jul 17'}).click();
  await deleteOpenSession(page);

  await expect(getSessionCards(page)).toHaveText([/Jul 3/]);
  await openTab(page, 'Calendar');
  await expect(page.getByTestId('session-dot')).toHaveCount(1);
  await expect(getSessionCards(page)).toHaveText([/Jul 3/]);
  await openTab(page, 'Gallery');
  await expect(
    page.getByText('Photos from your sessions appear here.'),
  ).toBeVisible();
  await openTab(page, 'Map');
  await expect(getButton(page, 'Steamer Lane, 1 session')).toHaveText('1');
});
