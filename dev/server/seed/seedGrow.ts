import { ingestFeeds } from '../../../functions/src/grow/ingestFeeds';
import type { Context } from '../../../functions/src/runtime/definitions';

export function seedGrow(context: Context): Promise<void> {
  return ingestFeeds.run(context);
}
