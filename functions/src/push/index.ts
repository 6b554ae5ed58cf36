export { notifyChatMessage } from './notifyChatMessage';
export { setPushToken } from './setPushToken';
