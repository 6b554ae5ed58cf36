import { rm } from 'node:fs/promises';
import { build, type Metafile } from 'esbuild';

/** Bundles a functions entry. Each dynamic import becomes a chunk that loads on first use. */
export async function bundleFunctions(entryPoint: string, outputDirectory: string): Promise<Metafile> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    // Bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
    metafile: true,
  });
  return metafile;
}
