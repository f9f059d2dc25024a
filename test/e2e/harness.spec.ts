import {expect, test} from './harness';

test('records an uncaught error of the page', async ({device, pageErrors}) => {
  await device.launchApp();

  await device.page.evaluate(() => {
    Promise.reject(new Error('unhandled'));
  });

  await expect
    .poll(() => pageErrors)
    .toEqual([expect.stringContaining('unhandled')]);
  pageErrors.length = 0;
});

test('keeps the API unreachable across an offline restart', async ({
  device,
  page,
}) => {
  const requestHealth = () =>
    page.evaluate(() => fetch('/api/health').then(response => response.status));
  await device.setOnline(false);
  await device.launchApp();

  await expect(requestHealth()).rejects.toThrow('Failed to fetch');

  await device.setOnline(true);
  expect(await requestHealth()).toBe(200);
});
