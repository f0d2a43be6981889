import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCatalogue } from '../../scripts/playlists/catalogue';
import { findDeadLinks } from '../../scripts/playlists/links';
import bundledPlaylists from '../../src/data/playlists.json';
import { setUpLocalServer } from '../support/localServer';

const [PLAYLIST] = bundledPlaylists;
const [VIDEO] = PLAYLIST.videos;
const createCatalogue = (videoChanges) => [{ ...PLAYLIST, videos: [{ ...VIDEO, ...videoChanges }] }];

describe('readCatalogue', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'catalogue-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function readContent(content: string | Buffer) {
    const filePath = path.join(directory, 'playlists.json');
    writeFileSync(filePath, content);
    return readCatalogue(filePath);
  }

  test('accepts the bundled catalogue unchanged', () => {
    expect(readCatalogue('src/data/playlists.json')).toEqual(bundledPlaylists);
  });

  test('accepts a byte order mark and CRLF line endings', () => {
    expect(readContent(`\uFEFF${JSON.stringify([PLAYLIST], null, 2).replaceAll('\n', '\r\n')}`)).toEqual([
      PLAYLIST,
    ]);
  });

  test.each([
    ['truncated JSON', '[{"id":', /Invalid JSON/],
    ['an empty list, which would remove every playlist', '[]', /at least one playlist/],
    ['a repeated playlist', JSON.stringify([PLAYLIST, PLAYLIST]), /Duplicate playlist id "place-value"/],
    [
      'two spellings of a subject',
      JSON.stringify([PLAYLIST, { ...bundledPlaylists[1], subject: 'math.' }]),
      /one spelling of each subject/,
    ],
    ['a repeated video', JSON.stringify([PLAYLIST, { ...PLAYLIST, id: 'copy' }]), /Duplicate video id/],
    [
      'an http link',
      JSON.stringify(createCatalogue({ videoUrl: 'http://example.com/a.mp4' })),
      /0\.videos\.0\.videoUrl/,
    ],
    ['another encoding', Buffer.from(JSON.stringify(createCatalogue({ title: 'Café' })), 'latin1'), /utf-8/i],
  ])('rejects %s', (_name, content, expectedMessage) => {
    expect(() => readContent(content)).toThrow(expectedMessage);
  });
});

describe('findDeadLinks', () => {
  const getHost = setUpLocalServer((request, response) => {
    if (request.url === '/video') response.writeHead(206, { 'Content-Type': 'video/mp4' }).end('0');
    else if (request.url === '/moved') response.writeHead(302, { Location: '/video' }).end();
    else if (request.url === '/page') response.writeHead(200, { 'Content-Type': 'text/html' }).end();
    else if (request.url === '/reset') response.destroy();
    else if (request.url !== '/unanswered') response.writeHead(404).end();
  });
  const getUrl = (name: string) => `http://${getHost()}/${name}`;

  test.each([
    ['video', []],
    ['moved', []],
    ['missing', ['HTTP 404']],
    ['page', ['An HTML page, not media']],
    ['reset', [expect.any(String)]],
  ])('checks the link /%s', async (name, expectedReasons) => {
    const deadLinks = await findDeadLinks(
      createCatalogue({ videoUrl: getUrl(name), thumbUrl: null }),
      60_000,
    );
    expect(deadLinks.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  test('reports a server that never answers', async () => {
    const deadLinks = await findDeadLinks(
      createCatalogue({ videoUrl: getUrl('unanswered'), thumbUrl: null }),
      50,
    );
    expect(deadLinks).toMatchObject([{ reason: expect.stringContaining('timeout') }]);
  });

  test('names the video of a dead thumbnail', async () => {
    const deadLinks = await findDeadLinks(
      createCatalogue({ videoUrl: getUrl('video'), thumbUrl: getUrl('missing') }),
      60_000,
    );
    expect(deadLinks).toEqual([{ videoId: VIDEO.id, url: getUrl('missing'), reason: 'HTTP 404' }]);
  });
});
