export { dismissReport } from './dismissReport';
export { listBlockedUsers } from './listBlockedUsers';
export { listGroupReports } from './listGroupReports';
export { reportMember } from './reportMember';
export { reportMessage } from './reportMessage';
