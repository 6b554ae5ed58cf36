import { buildBundle } from './support/buildBundle';

const LAZY_INPUTS = [
  'node_modules/minisearch/',
  'node_modules/feedsmith/',
  'node_modules/romcal/',
  'node_modules/openai/',
  'node_modules/@parse/node-apn/',
  'content/lessons/',
  'content/reference/',
];

function listStartupInputs(outputs, path: string): string[] {
  const { inputs, imports } = outputs[path];
  const chunks = imports.filter(({ kind, external }) => kind === 'import-statement' && !external);
  return [...Object.keys(inputs), ...chunks.flatMap((chunk) => listStartupInputs(outputs, chunk.path))];
}

const findLazyInputs = (paths: string[]) =>
  LAZY_INPUTS.filter((lazyInput) => paths.some((path) => path.includes(lazyInput)));

test('the functions bundle loads its heavy libraries and its content on first use', async () => {
  const { outputs, entryPath } = await buildBundle('functions/src/index.ts', 'imports');

  const bundledInputs = Object.values(outputs).flatMap(({ inputs }) => Object.keys(inputs));
  expect(findLazyInputs(bundledInputs)).toEqual(LAZY_INPUTS);
  expect(findLazyInputs(listStartupInputs(outputs, entryPath))).toEqual([]);
});
