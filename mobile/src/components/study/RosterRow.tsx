import type { Membership } from '@ambo/core/groups/membership';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface RosterRowProps {
  member: Membership;
  isCompleted: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that a list draws row by row. */
export function RosterRow({ member, isCompleted, isFirst, isLast }: RosterRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId, displayName } = member;
  const status = t(isCompleted ? 'study.roster.completed' : 'study.roster.notYet');
  return (
    <View
      accessible
      aria-label={`${displayName}, ${status}`}
      className={`border-x border-b border-border bg-surface ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <ListRow
        leading={<Avatar seed={userId} name={displayName} size={36} />}
        title={displayName}
        value={status}
        trailing={
          <Icon
            icon={isCompleted ? CircleCheck : CircleDashed}
            color={isCompleted ? 'success' : 'borderStrong'}
          />
        }
      />
    </View>
  );
}
