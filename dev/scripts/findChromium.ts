import { execa } from 'execa';

export async function findChromium(): Promise<string> {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const { stdout, failed } = await execa('which', ['chromium'], { reject: false });
  if (failed)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  return stdout;
}
