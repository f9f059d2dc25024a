import {postSpot} from '../../e2e/apiSteps';
import {LONG_SPOT_NAME, test} from '../fixtures';

test('settings', async ({app, captureState, demoAccount, device, page}) => {
  await device.launchAppAs(demoAccount);
  await app.openTab('tabs.settings');
  await app.getText('sync.backedUpTitle').waitFor();
  await captureState('settings');
  await app.pressRow('boards.title');
  await captureState('boards');
  await app.pressItem(app.t('boards.editNamed', {name: 'Twin fish'}));
  await captureState('board');
  await app.pressRow('boards.delete');
  await captureState('board-in-use');
  await app.pressButton('common.cancel');
  await app.pressButton('common.close');
  await app.pressButton('common.back');
  await app.pressRow('about.title');
  await captureState('about');
  await captureState('about-credits', app.getButton('about.licenses'));
  await app.pressButton('about.licenses');
  await captureState('licenses');
  await page.getByRole('button', {name: 'Fraunces'}).click();
  await captureState('license');
});

test('spots', async ({app, captureState, confirmedAccount, device, page}) => {
  await postSpot(confirmedAccount, 'The Cove');
  await postSpot(confirmedAccount, LONG_SPOT_NAME);
  await device.launchAppAs(confirmedAccount);
  await app.openTab('tabs.settings');
  await app.pressRow('customSpots.title');
  await page.getByRole('button', {name: 'The Cove'}).waitFor();
  await captureState('list');
  await app.pressItem('The Cove');
  await captureState('edit');
  await app.pressButton('common.close');
  await page.evaluate(() =>
    window.deviceControls.setPermission('location', 'denied'),
  );
  await app.pressButton('customSpots.add');
  await app.pressButton('customSpots.save');
  await captureState('invalid');
  await captureState('denied', app.getText('customSpots.locationDeniedTitle'));
  await app.pressButton('customSpots.enterCoordinates');
  await captureState('coordinates');
});
