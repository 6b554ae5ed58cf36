import type { ReactNode } from 'react';
import type { GroupTabProps } from '../groups/groupTabProps';

export function StudyTab({ group }: GroupTabProps): ReactNode {
  return group && null;
}
