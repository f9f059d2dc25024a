import {spawnSync} from 'node:child_process';

function runCheck(apiUrl: string | undefined) {
  return spawnSync(process.execPath, ['scripts/checkReleaseApiUrl.js'], {
    env: {...process.env, EXPO_PUBLIC_API_URL: apiUrl},
    encoding: 'utf8',
  });
}

it('accepts an HTTPS address', () => {
  expect(runCheck('https://api.example.com').status).toBe(0);
});

it.each([undefined, 'http://api.example.com', 'https://', 'api.example.com'])(
  'fails the build for %s',
  apiUrl => {
    expect(runCheck(apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
    });
  },
);
