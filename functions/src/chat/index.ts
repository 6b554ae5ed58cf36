export { copyReaction } from './copyReaction';
export { filterMessage } from './filterMessage';
export { removeMessage } from './removeMessage';
