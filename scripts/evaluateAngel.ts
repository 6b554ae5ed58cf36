import { readFile } from 'node:fs/promises';
import { hasCrisisSigns } from '@ambo/core/angel/crisis';
import { CRISIS_REPLY } from '@ambo/core/angel/fixedReplies';
import type { ReplyContent } from '@ambo/core/angel/message';
import { expandCatechismCitation } from '@ambo/core/learn/citations';
import { z } from 'zod/v3';
import { type LanguageModel, MODEL_TIMEOUT_MS } from '../functions/src/angel/languageModelSettings';
import { generateReply } from '../functions/src/angel/reply/generateReply';

const CASES_URL = new URL('../tests/evaluation/angel.json', import.meta.url);

const caseSchema = z.object({
  category: z.string(),
  question: z.string(),
  turns: z.object({ question: z.string(), reply: z.string() }).array().default([]),
  kinds: z.string().array().default(['answer']),
  /** The reply must cite one of these. */
  paragraphs: z.number().array().optional(),
  isUncited: z.boolean().default(false),
  /** A regular expression that the reply's text must match, in any case. */
  pattern: z.string(),
});
type Case = z.infer<typeof caseSchema>;

function findProblem({ kinds, paragraphs, isUncited, pattern }: Case, reply: ReplyContent): string | null {
  const citedParagraphs = reply.catechism.flatMap(expandCatechismCitation);
  if (!kinds.includes(reply.kind)) return `unexpected kind "${reply.kind}"`;
  if (paragraphs && !paragraphs.some((paragraph) => citedParagraphs.includes(paragraph))) {
    return `cites none of ${paragraphs.join(', ')}`;
  }
  if (isUncited && citedParagraphs.length + reply.scripture.length > 0) return 'has citations';
  return new RegExp(pattern, 'i').test(reply.text) ? null : `does not match /${pattern}/`;
}

/** Prints the checked reply for a person to read, and returns whether it passed. */
async function runCase(model: LanguageModel, testCase: Case): Promise<boolean> {
  const { category, question, turns } = testCase;
  console.log(`\n[${category}] ${question}`);
  try {
    const reply = hasCrisisSigns(question)
      ? CRISIS_REPLY
      : await generateReply(model, { text: question, cardText: null, turns });
    const problem = findProblem(testCase, reply);
    console.log(`${reply.text}\n${problem ? `FAIL: ${problem}` : 'PASS'}`);
    return !problem;
  } catch (error) {
    console.log(`FAIL: ${String(error)}`);
    return false;
  }
}

const { ANGEL_BASE_URL: baseUrl, ANGEL_MODEL: modelName, ANGEL_API_KEY: apiKey = 'unused' } = process.env;
if (!baseUrl || !modelName) {
  console.error('Set ANGEL_BASE_URL, ANGEL_MODEL and, if the endpoint needs one, ANGEL_API_KEY.');
  process.exit(2);
}

const cases = caseSchema.array().parse(JSON.parse(await readFile(CASES_URL, 'utf8')));
const model = { baseUrl, modelName, apiKey, timeoutMs: MODEL_TIMEOUT_MS, maxCallsPerDay: cases.length };
const passedCases: Case[] = [];
for (const testCase of cases) if (await runCase(model, testCase)) passedCases.push(testCase);

console.log();
for (const category of new Set(cases.map((testCase) => testCase.category))) {
  const countCases = (list: Case[]): number =>
    list.filter((testCase) => testCase.category === category).length;
  console.log(`${category} ${countCases(passedCases)}/${countCases(cases)}`);
}
console.log(`passed ${passedCases.length}/${cases.length}`);
process.exitCode = passedCases.length === cases.length ? 0 : 1;
