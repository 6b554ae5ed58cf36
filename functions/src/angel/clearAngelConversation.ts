import { clearAngelConversationCallable } from '@ambo/core/angel/callables';
import { defineCallable } from '../runtime/definitions';
import { getMessageCollection } from './messageDocuments';

export const clearAngelConversation = defineCallable(clearAngelConversationCallable, async (context) => {
  await context.db.recursiveDelete(getMessageCollection(context));
  return {};
});
