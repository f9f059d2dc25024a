import {test} from '../fixtures';
import {dropZeroDelayTimers} from '../pageScripts';
import {chooseStars, stallRequests} from '../steps';

const UNTIDY_LOGBOOK = `Date,Spot,Size,Rating,Duration,Board,Wind,Who with
03/04/2021,Long Beach,3-4 ft,7,1.5,Twin fish,10,Sam
04/04/2021,Pantin,waist high,8.5,90,Twin fish,offshore,
05/04/2021,Secret reef behind the lighthouse,1.2m,0,2,Old log,5-10 mph,Jo and Max
06/04/2021,Uluwatu,head high,10,45,,,
07/04/2021,Mundaka,75,6,,,,
sometime,Mundaka,3,6,,,,
08/04/2021,Mundaka,3,,,,,
`;

function createCsvFile(buffer: Buffer) {
  return {name: 'Surf log.csv', mimeType: 'text/csv', buffer};
}

test('transfer', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
}) => {
  await device.launchAppAs(confirmedAccount);
  await app.openTab('tabs.settings');
  await app.pressRow('transfer.title');
  await captureState('empty');
  await stallRequests(page, '**/api/account/export');
  await app.pressRow('transfer.zipTitle');
  await captureState('exporting', app.getText('transfer.preparing'));
  await app.pressButton('common.cancel');
  await page.unrouteAll();
  await app.pressButton('transfer.importAction');
  await captureState('file');
  await app.chooseFiles(
    'importFile.choose',
    createCsvFile(Buffer.from('Date,Spot\n2020-01-01,Pantín', 'latin1')),
  );
  await captureState('refused', app.getText('importFile.notUtf8Title'));
  await app.chooseFiles(
    'importFile.chooseAnother',
    createCsvFile(Buffer.from(UNTIDY_LOGBOOK)),
  );
  await captureState('columns', app.getText('importColumns.heading'));
  await app.pressItem('Who with');
  await captureState('column-options');
  await app.pressButton('common.close');
  await app.pressButton('importFile.continue');
  await captureState('questions', app.getText('importQuestions.heading'));
  await app.pressItem('2021');
  await chooseStars(page, app, 3);
  await captureState('spots', app.getText('importQuestions.spotHint'));
  await app.pressButton('importQuestions.preview');
  await captureState('preview', app.getText('importPreview.heading'));
  await captureState(
    'preview-details',
    app.getText('importPreview.interpretations'),
  );
  device.setApiReachable(false);
  await app.pressButton('importPreview.confirm_other');
  await captureState('done', app.getText('importPreview.doneMessage'));
  await app.pressButton('common.back');
  await app.pressRow('transfer.zipTitle');
  await captureState('export-unsent');
  await app.pressButton('transfer.unsentConfirm');
  await captureState(
    'export-failed',
    app.getText('transfer.exportFailedTitle'),
  );
  await device.setOnline(false);
  await captureState('offline', app.getButton('transfer.undo'));
  await app.pressButton('transfer.undo');
  await captureState('undo');
});

test('import-progress', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
}) => {
  await device.launchAppAs(confirmedAccount);
  await app.openTab('tabs.settings');
  await app.pressRow('transfer.title');
  await app.pressButton('transfer.importAction');
  await app.chooseFiles(
    'importFile.choose',
    createCsvFile(Buffer.from(UNTIDY_LOGBOOK)),
  );
  await app.getText('importColumns.heading').waitFor();
  const restoreTimers = await page.evaluateHandle(dropZeroDelayTimers);
  await app.pressButton('importFile.continue');
  await app.getText('importPreview.reading').waitFor();
  await restoreTimers.evaluate(restore => restore());
  await captureState('reading', app.getText('importPreview.reading'));
});
