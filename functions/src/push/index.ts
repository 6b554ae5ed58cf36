export { setPushToken } from './setPushToken';
