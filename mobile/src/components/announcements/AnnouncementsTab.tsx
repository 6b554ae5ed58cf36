import type { ReactNode } from 'react';
import type { GroupTabProps } from '../groups/groupTabProps';

export function AnnouncementsTab({ group }: GroupTabProps): ReactNode {
  return group && null;
}
