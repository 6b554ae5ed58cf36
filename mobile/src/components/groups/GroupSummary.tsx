import type { InvitePreview } from '@ambo/core/groups/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { GroupAvatar } from './GroupAvatar';

export function GroupSummary({ group }: InvitePreview): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-1 p-5">
      <GroupAvatar group={group} size={88} />
      <Text role="heading" variant="title" maxScale={1.4} className="mt-2 text-center">
        {group.name}
      </Text>
      <Text variant="secondaryStrong" color="accentText" className="text-center">
        {t(`groups.types.${group.type}`)} · {t('groups.memberCount', { count: group.memberCount })}
      </Text>
      {group.description ? (
        <Text color="textMuted" className="mt-2 text-center">
          {group.description}
        </Text>
      ) : null}
    </Card>
  );
}
