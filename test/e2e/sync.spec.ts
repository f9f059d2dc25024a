import {expectRecordCount, listRecords} from './apiSteps';
import {expect, test} from './harness';
import {getButton} from './pageSteps';
import {fillMinimalSession, saveSession} from './sessionSteps';

test('shows the same journal after a second sign-in', async ({
  page,
  surfer,
  addDevice,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);

  const tablet = await addDevice();
  await tablet.launchAppAs(surfer);

  await expect(tablet.page.getByTestId('session-card')).toContainText(
    'Steamer Lane',
  );
});

test('offers both notes after two devices edit them offline', async ({
  page,
  surfer,
  device,
}) => {
  await fillMinimalSession(page);
  await saveSession(page);
  await expectRecordCount(surfer, '/sessions', 1);
  const [{id}] = await listRecords(surfer, '/sessions');
  await device.setOnline(false);
  await surfer.api.patch(`/sessions/${id}`, {notes: 'From the tablet'});
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Notes'}).fill('From the phone');
  await saveSession(page);

  await device.setOnline(true);
  await getButton(page, 'Keep both').click();

  await expect
    .poll(() => listRecords(surfer, '/sessions'))
    .toMatchObject([{notes: 'From the phone\n\nFrom the tablet'}]);
});

test('contacts only its own server', async ({page, account, device}) => {
  const hosts = new Set<string>();
  page
    .context()
    .on('request', request => hosts.add(new URL(request.url()).host));
  page.on('websocket', socket => hosts.add(new URL(socket.url()).host));
  await device.launchAppAs(account);
  await fillMinimalSession(page);
  await saveSession(page);

  // Blob and data URLs have no host.
  hosts.delete('');
  expect([...hosts]).toEqual([new URL(page.url()).host]);
});
