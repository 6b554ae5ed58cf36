import { emptySchema } from '@ambo/core/common/callable';
import type { Account } from '../../support/accounts';

export function callBaseline({ call }: Account, transactionCount: number) {
  return call({ name: 'bareCallable', output: emptySchema }, { transactionCount });
}
