import type { Group } from '@ambo/core/groups/group';

/** The props of each tab of the Group screen, which mounts them only for an active member. */
export interface GroupTabProps {
  group: Group;
  isLeader: boolean;
}
