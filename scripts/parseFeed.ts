import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseFeedFile } from '../functions/src/grow/parsing/parseFeedFile';

const USAGE = 'Usage: npm run -s feed:parse -- FILE [--source NAME] [--url FEED_URL]';

async function printFeedItems(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { source: { type: 'string' }, url: { type: 'string' } },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);

  const file = { bytes: await readFile(path), url: values.url };
  const { items, warnings } = parseFeedFile(file, { now: new Date(), sourceName: values.source });
  for (const warning of warnings) console.error(warning);
  const printedItems = items.map((item) => ({ ...item, publishedAt: new Date(item.publishedAt) }));
  console.log(JSON.stringify(printedItems, null, 2));
}

try {
  await printFeedItems();
} catch (error) {
  console.error(`feed:parse: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
