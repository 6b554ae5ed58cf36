import { setTimeout as sleep } from 'node:timers/promises';

export async function measureDuration(action: () => Promise<unknown>) {
  const startedAt = performance.now();
  await action();
  return performance.now() - startedAt;
}

function getPercentile(durations: number[], fraction: number) {
  return [...durations].sort((first, second) => first - second)[Math.floor(fraction * durations.length)];
}

const round = (value: number, digitCount: number) => Number(value.toFixed(digitCount));

interface Comparison {
  /** Each takes one sample, and resolves to its duration in milliseconds. */
  sampleApp: () => Promise<number>;
  sampleBaseline: () => Promise<number>;
  warmUpCount?: number;
  sampleCount?: number;
  /** Lets the background work of one sample end before the next starts. */
  pauseMs?: number;
}

/** Samples both sides in turn, swapping which goes first, so that a change in load affects both. */
export async function compareDurations(comparison: Comparison) {
  const { sampleApp, sampleBaseline, warmUpCount = 8, sampleCount = 21, pauseMs = 0 } = comparison;
  const sides = [sampleApp, sampleBaseline].map((takeSample) => ({ takeSample, durations: [] }));
  for (let index = 0; index < warmUpCount + sampleCount; index += 1) {
    for (const { takeSample, durations } of index % 2 ? sides : [...sides].reverse()) {
      durations.push(await takeSample());
      await sleep(pauseMs);
    }
  }
  const [app, baseline] = sides.map(({ durations }) => durations.slice(warmUpCount));
  return {
    medianMs: round(getPercentile(app, 0.5), 1),
    p90Ms: round(getPercentile(app, 0.9), 1),
    baselineMs: round(getPercentile(baseline, 0.5), 1),
    ratio: round(getPercentile(app, 0.5) / getPercentile(baseline, 0.5), 2),
  };
}
