import { json as readJson } from 'node:stream/consumers';
import { revokeAppleToken } from '../../../src/services/cloud/appleRevocation';
import { setUpLocalServer } from '../../support/localServer';

let lastRequest;

const getHost = setUpLocalServer(async (request, response) => {
  const { url, method, headers } = request;
  lastRequest = { url, method, bundleId: headers['x-ios-bundle-identifier'], body: await readJson(request) };
  response.writeHead(lastRequest.body.token === 'expired-code' ? 400 : 200).end('{}');
});

function createAuth() {
  return {
    config: { apiScheme: 'http', apiHost: getHost(), apiKey: 'demo-key' },
    currentUser: { getIdToken: async () => 'id-token' },
  };
}

test('posts the authorization code to Identity Toolkit', async () => {
  await revokeAppleToken(createAuth(), 'app.numberpaw', 'fresh-code');
  expect(lastRequest).toEqual({
    url: '/v2/accounts:revokeToken?key=demo-key',
    method: 'POST',
    bundleId: 'app.numberpaw',
    body: { providerId: 'apple.com', tokenType: 'CODE', token: 'fresh-code', idToken: 'id-token' },
  });
});

test('rejects when the code is refused', async () => {
  await expect(revokeAppleToken(createAuth(), 'app.numberpaw', 'expired-code')).rejects.toThrow('status 400');
});
