export { eraseDeletedAccounts } from './eraseDeletedAccounts';
export { listSolelyLedGroups } from './listSolelyLedGroups';
export { requestDeletion } from './requestDeletion';
