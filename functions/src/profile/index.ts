export { renameUser } from './renameUser';
