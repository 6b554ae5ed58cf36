export { askAngel } from './askAngel';
export { clearAngelConversation } from './clearAngelConversation';
export { getAngelProvider } from './getAngelProvider';
export { listLibraryEntries } from './listLibraryEntries';
export { reportAngelReply } from './reportAngelReply';
export { searchLibrary } from './searchLibrary';
