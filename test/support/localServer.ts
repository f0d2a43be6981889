import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** Serves `handleRequest` on a free loopback port for the current test file. Returns a getter for host:port. */
export function setUpLocalServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close().closeAllConnections());
  return () => `127.0.0.1:${server.address().port}`;
}
