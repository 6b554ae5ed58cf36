import { listLibraryEntriesCallable } from '@ambo/core/angel/callables';
import { libraryEntrySchema } from '@ambo/core/angel/reference';
import { CHAPTERS } from '@ambo/core/learn/catalog';
import { defineCallable } from '../runtime/definitions';
import { loadEntries } from './retrieval/loadEntries';

export const listLibraryEntries = defineCallable(
  listLibraryEntriesCallable,
  async (_context, { chapterOrder }) =>
    libraryEntrySchema.array().parse(await loadEntries(CHAPTERS[chapterOrder - 1]?.lessons ?? [])),
);
