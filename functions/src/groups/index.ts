export { eraseDeletedGroup } from './groupDeletion';
