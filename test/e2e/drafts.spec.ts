import {expect, test} from './harness';
import {expectText, getButton} from './pageSteps';
import {chooseStars, fillMinimalSession, openLogSession} from './sessionSteps';

test('saves once on a double tap', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Save session').dblclick();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('session-card')).toHaveCount(1);
});

test('asks before closing a changed form', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('radio', {name: '4 stars'})).toBeChecked();
});

test('forgets a discarded form', async ({page, surfer: _surfer}) => {
  await fillMinimalSession(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await openLogSession(page);

  await expectText(page, 'How was it?');
});

test('restores an unsaved form after the app is killed', async ({
  page,
  device,
  surfer: _surfer,
}) => {
  await fillMinimalSession(page);
  await page.getByRole('textbox', {name: 'Notes'}).fill('Glassy until nine');
  await chooseStars(page, 5);
  await expect(page.getByText('You have an unfinished session')).toBeAttached();

  await device.launchApp();
  await getButton(page, 'Finish it').click();

  await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue(
    'Glassy until nine',
  );
  await expect(page.getByTestId('spot-field')).toContainText('Steamer Lane');
});
