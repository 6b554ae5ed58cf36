import { readdir, readFile } from 'node:fs/promises';
import { execa } from 'execa';
import { assertNoSource } from './assertNoSource';

const MAX_BYTECODE_SIZE = 8_000_000;
const PLATFORMS = ['android', 'ios'];
// Expo ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

async function checkBundle(platform: string): Promise<void> {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const mapName = (await readdir(directory)).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} holds no source map`);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${directory}/${mapName}`, 'utf8'));
  const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
  if (!sourcePaths.includes('mobile/src/App.tsx'))
    throw new Error(`${mapName} does not list repository paths`);
  // Lessons and their questions exist only under content/.
  assertNoSource(platform, sourcePaths, /^(dev|tests|content|functions)\//);

  const bundle = await readFile(`${directory}/${mapName.replace(/\.map$/, '')}`);
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of ${canCompileBytecode ? 'Hermes bytecode' : 'JavaScript'}`,
  );
  if (canCompileBytecode && bundle.length > MAX_BYTECODE_SIZE) {
    throw new Error(`The ${platform} bytecode has ${bundle.length} bytes; the limit is ${MAX_BYTECODE_SIZE}`);
  }
}

await execa(
  'expo',
  [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { cwd: 'mobile', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stderr: 'inherit' },
);
for (const platform of PLATFORMS) await checkBundle(platform);
