export { cancelEvent } from './cancelEvent';
export { countRsvps } from './countRsvps';
export { handleMembershipChange } from './handleMembershipChange';
export { notifyEventChange } from './notifyEventChange';
export { saveEvent } from './saveEvent';
export { sendEventReminders } from './sendEventReminders';
