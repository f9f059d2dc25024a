import {postRecord, postSession, postSpot} from '../../e2e/apiSteps';
import {getSessionCards} from '../../e2e/sessionSteps';
import {expect} from '../../e2e/harness';
import {LONG_SPOT_NAME, test} from '../fixtures';

test('empty', async ({app, captureState, confirmedAccount, device, page}) => {
  await device.launchAppAs(confirmedAccount);
  await app.getText('journal.emptyTitle').waitFor();
  await captureState('journal');
  await app.openTab('tabs.calendar');
  await captureState('calendar');
  await app.pressButton('common.today');
  await captureState('calendar-day', app.getText('calendar.emptyDayTitle'));
  await app.pressButton('calendar.nextMonth');
  await captureState('calendar-future', app.getText('calendar.futureTitle'));
  await app.openTab('tabs.gallery');
  await captureState('gallery');
  await app.openTab('tabs.map');
  await captureState('map');
  await page.evaluate(() => window.deviceControls.setPromptAnswer('denied'));
  await app.pressButton('map.locate');
  await captureState('map-denied');
  await app.openTab('tabs.settings');
  await app.pressRow('boards.title');
  await captureState('boards');
  await app.pressButton('common.back');
  await app.pressRow('customSpots.title');
  await captureState('spots');
});

test('journal', async ({app, captureState, demoAccount, device, page}) => {
  await device.launchAppAs(demoAccount);
  await page.getByTestId('on-this-day').waitFor();
  await app.getText('sync.downloadingTitle').waitFor({state: 'hidden'});
  await captureState('journal');
  await app.pressButton('journal.insights');
  await captureState('insights', app.getText('insights.byMonth'));
  await captureState('insights-records', app.getText('insights.records'));
  await captureState('insights-charts', app.getText('insights.byHour'));
  await app.pressButton('common.back');
  await app.pressButton('journal.search');
  await app.getField('search.field').fill('glass');
  await captureState('search');
  await app.pressButton('search.spot');
  await captureState('search-filter');
  await page.getByRole('dialog').getByText('Steamer Lane').click();
  await app.getField('search.field').fill('snow');
  await captureState('search-empty', app.getText('search.emptyTitle'));
  await app.pressButton('common.back');
  await app.openTab('tabs.calendar');
  await app.pressButton('calendar.previousMonth');
  await captureState('calendar');
  await app.pressButton('calendar.monthButton');
  await captureState('calendar-months');
  await app.pressButton('common.close');
  await app.openTab('tabs.gallery');
  await app.getButton('gallery.photoLabel').locator('img').waitFor();
  await captureState('gallery');
  await app.openTab('tabs.map');
  await captureState('map');
  // Each press on the largest cluster zooms in, until its spots have their own pins.
  const pin = page.getByRole('button', {name: 'Steamer Lane, '});
  await expect(async () => {
    await page
      .getByRole('button')
      .filter({hasText: /^\d{3}$/})
      .click({timeout: 1000});
    await pin.waitFor({timeout: 1000});
  }).toPass({timeout: 30_000});
  await pin.click();
  await page.getByTestId('spot-callout').waitFor();
  await captureState('map-callout');
  await page.getByTestId('spot-callout').click();
  await captureState('spot-sessions');
});

test('long-names', async ({
  app,
  captureState,
  confirmedAccount,
  device,
  page,
}) => {
  const sessionId = await postSession(confirmedAccount, {
    spotId: await postSpot(confirmedAccount, LONG_SPOT_NAME),
    boardId: await postRecord(confirmedAccount, '/boards', {
      name: 'My very favourite hand-shaped twin fish',
      type: 'fish',
      lengthIn: 70,
    }),
    startAt: '2024-09-25T23:40:00Z',
    durationMin: 135,
    waveHeightFt: 12.5,
    manualWindKn: 14,
    noteVersions: [
      {text: 'Written on the tablet.', timestamp: '001727307600000:tablet'},
      {text: 'Written on the phone.', timestamp: '001727307700000:phone'},
    ],
  });
  await device.launchAppAs(confirmedAccount);
  await getSessionCards(page).waitFor();
  await captureState('journal');
  await getSessionCards(page).click();
  await captureState('session');
  await captureState('note-conflict', app.getText('session.otherNotesTitle'));
  await app.pressButton('session.share');
  await page.getByRole('switch').click();
  await captureState('share');
  await app.pressButton('common.close');
  await app.pressButton('common.edit');
  await captureState('edit-session');
  await app.pressButton('common.close');
  await app.pressButton('common.back');
  await app.openTab('tabs.map');
  await device.setOnline(false);
  await captureState('map-offline');
  await device.setOnline(true);
  await app.pressButton('map.pin_one');
  await page.getByTestId('spot-callout').waitFor();
  await captureState('map-callout');
  await app.openTab('tabs.journal');
  await app.pressButton('journal.insights');
  await captureState('insights-empty-period');
  await app.pressButton('insights.showAllTime');
  await captureState('insights', app.getText('insights.topSpots'));
  await page
    .getByRole('button', {name: `${LONG_SPOT_NAME}, `})
    .first()
    .click();
  await captureState('session-list');
  await getSessionCards(page).click();
  await confirmedAccount.api.delete(`/sessions/${sessionId}`);
  await captureState('session-gone', app.getText('session.goneTitle'));
  await app.pressButton('common.back');
  await captureState('session-list-empty');
  await app.pressButton('common.back');
  await captureState('insights-empty');
});
