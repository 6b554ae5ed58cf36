import { searchLibraryCallable } from '@ambo/core/angel/callables';
import { libraryEntrySchema } from '@ambo/core/angel/reference';
import { defineCallable } from '../runtime/definitions';

const RESULT_COUNT = 15;

export const searchLibrary = defineCallable(
  searchLibraryCallable,
  async (_context, { query }) => {
    const { searchEntries } = await import('./retrieval/searchEntries');
    return libraryEntrySchema.array().parse(await searchEntries(query, RESULT_COUNT));
  },
  { getOptions: () => ({ memory: '512MiB' }) },
);
