import {expect, importSampleForecast} from '../../e2e/harness';
import {postSpot, STEAMER_LANE} from '../../e2e/apiSteps';
import {getConditionsPanel} from '../../e2e/sessionSteps';
import {LONG_SPOT_NAME, test} from '../fixtures';
import {attachFiles, chooseSpot, chooseStars, stallRequests} from '../steps';

test.describe(() => {
  test.use({deviceSettings: {position: STEAMER_LANE}});

  test('logging', async ({
    app,
    captureState,
    confirmedAccount,
    device,
    page,
    picturePaths,
    stack,
  }) => {
    await importSampleForecast(stack, {location: STEAMER_LANE});
    await device.launchAppAs(confirmedAccount);
    await app.pressButton('common.logSession');
    await getConditionsPanel(page, 'complete').waitFor();
    await app.getField('session.waveHeight').fill('6');
    await chooseStars(page, app, 4);
    await captureState('form');
    await page.getByTestId('spot-field').click();
    await captureState('spot-picker');
    await app.pressButton('common.back');
    await app.pressItem(`${app.t('conditions.wind')}:`);
    await captureState('wind');
    await app.pressButton('common.done');
    await app.pressItem(`${app.t('conditions.tide')}:`);
    await captureState('tide');
    await app.pressButton('common.done');
    await app.pressRow('boards.choose');
    await app.pressButton('boards.add');
    await app.getField('boards.name').fill('Twin fish');
    await captureState('new-board');
    await app.pressButton('boards.save');
    await app.pressItem('Twin fish');
    await captureState('board-picker');
    await app.pressButton('common.close');
    await app.pressButton('session.otherDuration');
    await app.getField('session.durationMinutes').fill('105');
    await attachFiles(app, picturePaths);
    await app
      .getField('session.notes')
      .fill('Clean lines from first light and only five of us out.');
    await captureState('form-details', app.getText('media.add'));
    await app.pressButton('session.save');
    await app.getButton('common.edit').waitFor();
    await expect(
      page.getByRole('img', {name: app.t('media.uploadWaiting')}),
    ).toBeHidden();
    await captureState('session');
    await app.pressButton('session.share');
    await captureState('share-story');
    await app.chooseOption('share.layouts.square');
    await app.chooseOption('share.illustration');
    await captureState('share-square');
    await page.evaluate(() => window.deviceControls.setPromptAnswer('denied'));
    await app.pressButton('share.saveImage');
    await captureState('share-denied', app.getText('share.deniedTitle'));
    await app.pressButton('common.cancel');
    await app.pressButton('common.close');
    await app.pressButton('common.delete');
    await captureState('delete');
  });
});

test.describe(() => {
  test.use({deviceSettings: {permissions: {location: 'denied'}}});

  test('logging-problems', async ({
    app,
    captureState,
    confirmedAccount,
    device,
    page,
  }) => {
    await postSpot(confirmedAccount, LONG_SPOT_NAME);
    await device.launchAppAs(confirmedAccount);
    await app.pressButton('common.logSession');
    await captureState('blank', page.getByTestId('spot-field'));
    await app.getField('session.waveHeight').fill('75');
    await app.pressButton('session.save');
    await captureState('invalid');
    await page.getByTestId('spot-field').click();
    await captureState('spot-picker-denied');
    await app.getField('spotPicker.search').fill('Secret reef');
    await captureState('spot-picker-empty');
    await app.pressButton('common.back');
    await app.getField('session.waveHeight').fill('3');
    await chooseStars(page, app, 3);
    await stallRequests(page, '**/api/conditions?*');
    await chooseSpot(page, app, 'Zarautz');
    await captureState('fetching', app.getText('conditions.swell'));
    await page.unrouteAll();
    device.setApiReachable(false);
    await chooseSpot(page, app, 'Mundaka');
    await captureState('server-down', app.getText('conditions.swell'));
    await app.pressButton('common.close');
    await captureState('discard');
    await device.setOnline(false);
    await device.launchApp();
    await captureState('draft-notice', app.getText('journal.draftTitle'));
    await app.pressButton('journal.draftAction');
    await captureState('draft-restored');
    await app.pressButton('session.save');
    await app.getButton('common.edit').waitFor();
    await captureState('session-offline');
    await app.pressButton('common.back');
    await captureState('journal-offline');
    await page.getByTestId('session-card').click();
    await device.setOnline(true);
    await getConditionsPanel(page, /partial|failed/).waitFor();
    await captureState('session-partial');
  });
});

test.describe(() => {
  test.use({deviceSettings: {position: null}});

  test('no-gps-fix', async ({
    app,
    captureState,
    confirmedAccount,
    device,
    page,
  }) => {
    await device.launchAppAs(confirmedAccount);
    await app.pressButton('common.logSession');
    await page.getByTestId('spot-field').click();
    await captureState('spot-picker', app.getField('spotPicker.search'));
    await device.launchApp();
    await app.openTab('tabs.map');
    await app.pressButton('map.locate');
    await captureState('map', app.getText('map.unavailableTitle'));
    await app.openTab('tabs.settings');
    await app.pressRow('customSpots.title');
    await app.pressButton('customSpots.add');
    await app.pressButton('customSpots.useLocation');
    await captureState('new-spot', app.getText('customSpots.noFix'));
  });
});

test('date-picker', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
}) => {
  await device.launchAppAs(confirmedAccount);
  await app.pressButton('common.logSession');
  await app.pressRow('session.start');
  await captureState('start', page.getByTestId('date-picker-input'));
});
