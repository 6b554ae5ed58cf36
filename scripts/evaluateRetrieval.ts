import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod/v3';
import { measureRecall } from './measureRecall';

const casesSchema = z.object({ question: z.string(), paragraphs: z.number().array() }).array().nonempty();

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run -s eval:retrieval -- FILE');
  process.exit(2);
}

// npm runs scripts in the repository's root and keeps the caller's directory in INIT_CWD.
const json = await readFile(resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
const cases = casesSchema.parse(JSON.parse(json));
console.log(`recall@5 ${(await measureRecall(cases)).toFixed(2)} (n=${cases.length})`);
