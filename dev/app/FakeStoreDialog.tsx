import type { ReactNode } from 'react';
import type { Billing } from '@/services/billing/billing';

export function FakeStoreDialog({ billing }: { billing: Billing }): ReactNode {
  return billing && null;
}
