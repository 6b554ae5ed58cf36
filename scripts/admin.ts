import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { runCommand, USAGE } from '../functions/src/admin/runCommand';
import { productionServices } from '../functions/src/productionServices';
import { createContext } from '../functions/src/runtime/createContext';

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  // No default project, so that a command never reaches one that the operator did not name.
  if (!values.project) throw new Error(USAGE);
  initializeApp({ projectId: values.project });
  console.log(await runCommand(createContext(productionServices, new Date()), positionals));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
