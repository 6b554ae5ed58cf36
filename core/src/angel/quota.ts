import type { Tier } from '../account/user';

export const ANGEL_MESSAGES_PER_MONTH: Record<Tier, number> = { free: 10, plus: 150 };

/** The `YYYY-MM` under which Angel messages are counted. */
export function getUtcMonth(now: Date): string {
  return now.toISOString().slice(0, 7);
}

export function getRemainingAngelMessages(usedCount: number, tier: Tier): number {
  return Math.max(0, ANGEL_MESSAGES_PER_MONTH[tier] - usedCount);
}

export function getNextQuotaReset(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}
