import type { Group, GroupType } from '@ambo/core/groups/group';
import type { LucideIcon } from 'lucide-react-native';
import Church from 'lucide-react-native/icons/church';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar } from '../ui/Avatar';

export const GROUP_TYPE_ICONS: Record<GroupType, LucideIcon> = {
  parish: Church,
  ministry: HandHeart,
  council: Shield,
  youth: Flame,
  community: HeartHandshake,
  other: Users,
};

interface GroupAvatarProps {
  group: Pick<Group, 'id' | 'name' | 'type' | 'imageUrl'>;
  size: number;
}

export function GroupAvatar({ group: { id, name, type, imageUrl }, size }: GroupAvatarProps): ReactNode {
  return <Avatar seed={id} name={name} icon={GROUP_TYPE_ICONS[type]} imageUrl={imageUrl} size={size} />;
}
