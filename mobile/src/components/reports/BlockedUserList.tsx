import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useBlockedUserNames } from '@/hooks/reports/useBlockedUserNames';
import { useBlockedUsers } from '@/hooks/reports/useBlockedUsers';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/Screen';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function BlockedUserRow({ userId, displayName }: { userId: string; displayName: string | null }): ReactNode {
  const { t } = useTranslation();
  const { unblockUser } = useBlockedUsers();
  const isCramped = useIsLayoutCramped();
  const name = displayName ?? t('chat.deletedUser');
  return (
    <ListRow
      title={name}
      leading={!isCramped && <Avatar seed={userId} name={name} />}
      trailing={
        <Button
          label={t('reports.blocked.unblock')}
          accessibilityLabel={t('reports.blocked.unblockName', { name })}
          variant="secondary"
          size="small"
          onPress={() => unblockUser(userId)}
        />
      }
    />
  );
}

export function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const { blockedUserIds } = useBlockedUsers();
  return (
    <QueryState query={useBlockedUserNames()} skeleton={<ListSkeleton rowCount={2} />}>
      {(users) => (
        <ScreenBody>
          <Text variant="secondary" color="textMuted">
            {t('reports.blocked.explanation')}
          </Text>
          <ListGroup>
            {users
              .filter(({ userId }) => blockedUserIds.includes(userId))
              .map((user) => (
                <BlockedUserRow key={user.userId} {...user} />
              ))}
          </ListGroup>
        </ScreenBody>
      )}
    </QueryState>
  );
}
