export { createProfile } from './createProfile';
