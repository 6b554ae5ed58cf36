import type { Membership } from '@ambo/core/groups/membership';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useSession } from '@/hooks/app/useSession';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface MemberRowProps {
  member: Membership;
  onSelect: (member: Membership) => void;
}

export function MemberRow({ member, onSelect }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  const isSelf = member.userId === useSession().uid;
  const name = isSelf ? t('groups.members.you') : member.displayName;
  const roleLabel = member.role === 'leader' ? t('groups.members.leader') : undefined;
  const hasActions = !isSelf || member.role === 'leader';

  return (
    <ListRow
      aria-label={hasActions ? [name, roleLabel].filter(Boolean).join(', ') : undefined}
      title={name}
      subtitle={isCramped ? roleLabel : undefined}
      leading={<Avatar seed={member.userId} name={member.displayName} />}
      trailing={
        <View className="flex-row items-center gap-3">
          {roleLabel && !isCramped && <Chip label={roleLabel} icon={Crown} />}
          {hasActions && <Icon icon={Ellipsis} color="textMuted" />}
        </View>
      }
      onPress={hasActions ? () => onSelect(member) : undefined}
    />
  );
}
