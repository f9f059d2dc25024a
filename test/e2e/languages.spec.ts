import {STEAMER_LANE} from './apiSteps';
import {expect, test} from './harness';
import {expectText} from './pageSteps';

test.use({locale: 'de-DE'});

test('shows German text and a decimal comma on a German phone', async ({
  account,
  device,
  page,
}) => {
  await account.api.patch('/account', {heightUnit: 'ft'});
  await account.api.post('/sessions', {
    id: crypto.randomUUID(),
    spotId: STEAMER_LANE.id,
    startAt: '2024-03-17T16:00:00Z',
    stars: 4,
    waveHeightFt: 4.5,
  });

  await device.launchAppAs(account);

  await expect(page.getByRole('tab', {name: 'Logbuch'})).toBeVisible();
  await expectText(page, 'März 2024');
  await expect(page.getByTestId('session-card')).toContainText('4,5 ft');
});
