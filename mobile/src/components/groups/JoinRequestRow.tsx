import { decideJoinRequestCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { useGroupCallable } from '@/hooks/groups/useGroupCallable';
import { useRequestNote } from '@/hooks/groups/useInvites';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { formatAge } from './formatTimes';

export function JoinRequestRow({ request }: { request: Membership }): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  const { data: note } = useRequestNote(request);
  const decision = useGroupCallable(decideJoinRequestCallable);
  const { groupId, userId, displayName: name } = request;
  // After a success the row stays until the listener drops it, and must not take another tap.
  const chosenStatus = decision.isError ? undefined : decision.variables?.status;

  const buttons = (
    <View className="flex-row gap-2">
      <IconButton
        icon={X}
        size={20}
        label={t('groups.requests.rejectName', { name })}
        isDisabled={chosenStatus !== undefined}
        onPress={() => decision.mutate({ groupId, userId, status: 'rejected' })}
        className="rounded-tile border border-border"
      />
      <Button
        label={t('groups.requests.approve')}
        accessibilityLabel={t('groups.requests.approveName', { name })}
        size="small"
        isLoading={chosenStatus === 'active'}
        isDisabled={chosenStatus === 'rejected'}
        onPress={() => decision.mutate({ groupId, userId, status: 'active' })}
        className={isCramped ? 'flex-1' : ''}
      />
    </View>
  );

  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar seed={userId} name={name} />
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(t, request.requestedAt)}
            {request.hasJoined && ` · ${t('groups.requests.formerMember')}`}
          </Text>
        </View>
        {!isCramped && buttons}
      </View>
      {note ? (
        <View className="rounded-tile bg-surface-muted px-3 py-2">
          <Text variant="secondary">{note}</Text>
        </View>
      ) : null}
      {isCramped && buttons}
    </View>
  );
}
