import { execa } from 'execa';
import { findUnevaluatedRuleLines } from './ruleCoverage';
import { withBackend } from './startBackend';

const jestArguments = process.argv.slice(2);

await withBackend(async (address) => {
  const { failed } = await execa('jest', jestArguments, { stdio: 'inherit', reject: false });
  if (failed) process.exitCode = 1;
  if (failed || jestArguments.length > 0) return;

  const lines = await findUnevaluatedRuleLines(address);
  if (lines.length > 0) {
    console.error(`No test evaluated an expression on these lines of firestore.rules: ${lines.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log('Every expression in firestore.rules was evaluated.');
  }
});
