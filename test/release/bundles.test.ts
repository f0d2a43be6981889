import { readFileSync } from 'node:fs';

function listSourcePaths(platform: string): string[] {
  const { bundle } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[platform];
  const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  return sources.filter((path) => !path.includes('node_modules'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('contains the app and its games', () => {
    expect(listSourcePaths(platform)).toEqual(
      expect.arrayContaining(['/App.tsx', '/src/games/block-castle/place-value/Scene.tsx']),
    );
  });

  test('contains nothing from dev/, test/ or scripts/', () => {
    expect(listSourcePaths(platform).filter((path) => /^\/(dev|test|scripts)\//.test(path))).toEqual([]);
  });
});
