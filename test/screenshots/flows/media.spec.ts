import {postSession, postSpot} from '../../e2e/apiSteps';
import {postMedia} from '../../e2e/mediaSteps';
import {LONG_SPOT_NAME, test} from '../fixtures';
import {denyLibraryAccess} from '../pageScripts';
import {attachFiles, chooseSpot, chooseStars, stallRequests} from '../steps';

test('attaching', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  getSample,
  page,
  picturePaths,
}) => {
  await device.launchAppAs(confirmedAccount);
  await app.pressButton('common.logSession');
  await chooseSpot(page, app, 'Pleasure Point');
  await chooseStars(page, app, 5);
  await app.pressRow('media.add');
  await captureState('picker');
  await page.evaluate(() => window.deviceControls.setPromptAnswer('denied'));
  await app.pressButton('media.takePhoto');
  await captureState('camera-denied', app.getText('media.cameraDeniedTitle'));
  await attachFiles(app, [picturePaths[0], getSample('long.mp4')]);
  await captureState('refused', app.getText('media.refusals.videoTooLong_one'));
  await app.pressItem(app.t('media.photoPosition', {position: 1, total: 1}));
  await captureState('attachment');
  await app.pressButton('common.close');
  await page.route('**/api/media', route => route.fulfill({status: 422}));
  await app.pressButton('session.save');
  await app.getButton('media.retryUpload').waitFor();
  await captureState('session-upload-failed');
  await app.pressButton('common.back');
  await captureState('journal-upload-failed');
  await app.openTab('tabs.gallery');
  await captureState('gallery-upload-failed');
  await app.pressButton('gallery.photoLabel');
  await captureState('viewer-upload-failed');
});

test('library-denied', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
}) => {
  await device.launchAppAs(confirmedAccount);
  await app.pressButton('common.logSession');
  await page.evaluate(denyLibraryAccess);
  await app.pressRow('media.add');
  await app.pressButton('media.library');
  await captureState('notice', app.getText('media.libraryDeniedTitle'));
});

test('viewer', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  getSample,
  page,
  picturePaths,
}) => {
  const spotId = await postSpot(confirmedAccount, LONG_SPOT_NAME);
  const sessionId = await postSession(confirmedAccount, {spotId});
  const editedFromId = await postMedia(confirmedAccount, picturePaths[0], {
    sessionId,
  });
  await postMedia(confirmedAccount, picturePaths[2], {sessionId, editedFromId});
  await postMedia(confirmedAccount, getSample('video.mp4'), {sessionId});
  await device.launchAppAs(confirmedAccount);
  await app.openTab('tabs.gallery');

  await stallRequests(page, '**/file');
  await app.pressButton('gallery.photoLabel');
  await captureState('loading', app.getText('media.downloading'));
  await page.route('**/file', route => route.fulfill({status: 500}));
  await device.launchApp();
  await app.openTab('tabs.gallery');
  await app.pressButton('gallery.photoLabel');
  await captureState('error', app.getText('media.downloadFailedTitle'));
  await device.setOnline(false);
  await captureState('offline');
  await page.unrouteAll();
  await device.setOnline(true);
  await device.launchApp();
  await app.openTab('tabs.gallery');
  await app.pressButton('gallery.photoLabel');
  await app.getText('media.downloading').waitFor({state: 'hidden'});
  await captureState('photo');
  await app.pressButton('common.delete');
  await captureState('delete');
  await app.pressButton('common.cancel');
  await app.pressButton('common.close');
  await app.pressButton('gallery.videoLabel');
  await captureState('video');
});

test('editor', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
  picturePaths,
}) => {
  const sessionId = await postSession(confirmedAccount);
  await postMedia(confirmedAccount, picturePaths[2], {sessionId});
  await device.launchAppAs(confirmedAccount);
  await app.openTab('tabs.gallery');
  await app.pressButton('gallery.photoLabel');
  await app.pressButton('common.edit');
  await page.getByTestId('editor-canvas').waitFor();
  await captureState('crop');
  await app.pressButton('editor.tools.sticker');
  await captureState('stickers');
  await app.pressButton('stickers.barrel');
  await app
    .getButton('editor.stickerLabel')
    .dragTo(page.getByTestId('editor-canvas'), {
      targetPosition: {x: 80, y: 190},
      steps: 8,
    });
  await captureState('sticker');
  await app.pressButton('editor.tools.text');
  await app.getField('editor.textField').fill('Dawn patrol');
  await captureState('text-sheet');
  await app.pressButton('common.done');
  await captureState('text');
  await app.pressButton('editor.tools.crop');
  await app.pressButton('editor.cropRatio');
  await captureState('cropper', page.getByTestId('crop-frame'));
});
