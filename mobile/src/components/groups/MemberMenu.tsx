import type { Membership } from '@ambo/core/groups/membership';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useBlockedUsers } from '@/hooks/reports/useBlockedUsers';
import { BlockUserSheet } from '../reports/BlockUserSheet';
import { ReportMemberSheet } from '../reports/ReportMemberSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { type MemberAction, MemberActionSheet } from './MemberActionSheet';

const ACTION_ICONS: Record<MemberAction, LucideIcon> = {
  promote: Crown,
  demote: ArrowDown,
  stepDown: ArrowDown,
  remove: UserMinus,
};

function getLeaderActions(member: Membership, isSelf: boolean): MemberAction[] {
  if (isSelf) return ['stepDown'];
  return [member.role === 'leader' ? 'demote' : 'promote', 'remove'];
}

/** What the user can do about `member`, followed by the sheet of the chosen action. */
export function MemberMenu({ member, onClose }: { member: Membership; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isLeader } = useCurrentGroup();
  const { blockedUserIds, unblockUser } = useBlockedUsers();
  const [choice, setChoice] = useState<MemberAction | 'report' | 'block'>();
  const { groupId, userId, displayName } = member;
  const isSelf = userId === useSession().uid;
  const isBlocked = blockedUserIds.includes(userId);

  function toggleBlock(): void {
    if (!isBlocked) return setChoice('block');
    unblockUser(userId);
    onClose();
  }

  if (choice === 'report')
    return (
      <ReportMemberSheet groupId={groupId} userId={userId} displayName={displayName} onClose={onClose} />
    );
  if (choice === 'block')
    return <BlockUserSheet userId={userId} displayName={displayName} onClose={onClose} />;
  if (choice) return <MemberActionSheet action={choice} member={member} onClose={onClose} />;

  return (
    <Sheet title={displayName} onClose={onClose}>
      {isLeader && (
        <ListGroup>
          {getLeaderActions(member, isSelf).map((action) => (
            <ListRow
              key={action}
              icon={ACTION_ICONS[action]}
              title={t(`groups.memberActions.${action}.label`)}
              isDestructive={action === 'remove'}
              trailing={null}
              onPress={() => setChoice(action)}
            />
          ))}
        </ListGroup>
      )}
      {!isSelf && (
        <ListGroup>
          <ListRow
            icon={Flag}
            title={t('groups.members.report')}
            trailing={null}
            onPress={() => setChoice('report')}
          />
          <ListRow
            icon={Ban}
            title={t(isBlocked ? 'groups.members.unblock' : 'groups.members.block')}
            trailing={null}
            onPress={toggleBlock}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
