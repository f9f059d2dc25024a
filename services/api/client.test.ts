import {setUpFakeServer} from '../../test/support/fakeServerFixture';
import {createApi} from './client';

const fixture = setUpFakeServer();

it('sends the bearer token', async () => {
  await fixture.api.http.get('/account');

  expect(fixture.server.requests[0].authorization).toBe('Bearer token');
});

it('reports the fields that a 422 names', async () => {
  const body = {
    code: 'validation_error',
    message: 'invalid',
    fields: [{field: 'stars', message: 'too large'}],
  };
  fixture.server.respond = () => ({status: 422, body});

  await expect(fixture.api.http.post('/sessions')).rejects.toMatchObject({
    code: 'validation_error',
    fields: ['stars'],
    isRefusal: true,
  });
});

it('reports the Retry-After of a 429', async () => {
  fixture.server.respond = () => ({
    status: 429,
    headers: {'Retry-After': '30'},
  });

  await expect(fixture.api.http.get('/sync')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterS: 30,
  });
});

it('reports a delayed response as a timeout', async () => {
  fixture.server.respond = () => ({delayMs: 60_000});

  await expect(
    fixture.api.http.get('/sync', {timeout: 20}),
  ).rejects.toMatchObject({code: 'timeout'});
});

it('reports an unreachable server as no connection', async () => {
  await fixture.server.stop();

  await expect(fixture.api.http.get('/sync')).rejects.toMatchObject({
    code: 'no_connection',
  });
});

it('does not take the 410 of a proxy for a deleted account', async () => {
  const onAccountDeleted = jest.fn();
  const api = createApi({apiUrl: fixture.server.apiUrl, onAccountDeleted});
  fixture.server.respond = () => ({status: 410, body: 'Gone'});

  await expect(api.http.get('/sync')).rejects.toMatchObject({
    code: 'unexpected_response',
  });
  expect(onAccountDeleted).not.toHaveBeenCalled();
});

it("does not take a proxy's maintenance page for a success", async () => {
  fixture.server.respond = () => ({body: '<h1>Back soon</h1>'});

  await expect(fixture.api.http.post('/sessions')).rejects.toMatchObject({
    code: 'unexpected_response',
    isRefusal: false,
  });
});

it('ignores a 401 for a token that was replaced in flight', async () => {
  let token = 'expired';
  const onInvalidToken = jest.fn();
  const api = createApi({
    apiUrl: fixture.server.apiUrl,
    getToken: () => token,
    onInvalidToken,
  });
  fixture.server.respond = () => {
    token = 'new';
    return {status: 401};
  };

  await expect(api.http.get('/sync')).rejects.toMatchObject({
    code: 'invalid_token',
  });
  expect(onInvalidToken).not.toHaveBeenCalled();
});
