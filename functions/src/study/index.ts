export { createAssignment } from './createAssignment';
export { handleAssignmentChange } from './handleAssignmentChange';
export { summarizeAssignments } from './summarizeAssignments';
export { syncMemberCompletions } from './syncMemberCompletions';
export { updateAssignment } from './updateAssignment';
export { withdrawAssignment } from './withdrawAssignment';
