import type { ReactNode } from 'react';
import { ChoiceDialog } from './ChoiceDialog';
import type { FakeBilling, FakeStoreOption } from './fakeBilling';

const OPTIONS: FakeStoreOption[] = [
  { label: 'Pay', status: 'purchased' },
  { label: 'Leave pending for 30 seconds', status: 'pending' },
  { label: 'Refuse the payment', status: 'refused' },
];

/** Stands in for the store's payment sheet. Dismissing it cancels the purchase. */
export function FakeStoreDialog({ billing }: { billing: FakeBilling }): ReactNode {
  return <ChoiceDialog title="Test store" choice={billing.choice} options={OPTIONS} />;
}
