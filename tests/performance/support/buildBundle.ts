import { rm } from 'node:fs/promises';
import { bundleFunctions } from '../../../scripts/bundleFunctions';
import { addCleanup } from '../../support/cleanups';

/** Bundles a functions entry inside the repository, where its external packages resolve. */
export async function buildBundle(entryPoint: string, directoryName: string) {
  const outputDirectory = `tests/performance/dist/${directoryName}`;
  addCleanup(() => rm(outputDirectory, { recursive: true }));
  const { outputs } = await bundleFunctions(entryPoint, outputDirectory);
  return { outputs, entryPath: Object.keys(outputs).find((path) => outputs[path].entryPoint === entryPoint) };
}
