import { type ErrorCode, getErrorCode } from '@ambo/core/common/errors';
import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EnterCodeButton } from '@/components/friends/EnterCodeButton';
import { FriendConfirmation } from '@/components/friends/FriendConfirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useFriendPreview } from '@/hooks/friends/useFriendPreview';

const REFUSALS = [
  'friend-code-not-found',
  'friend-code-own',
  'friend-blocked',
] as const satisfies ErrorCode[];

function PreviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="items-center gap-4 pt-32">
        <SkeletonBlock className="size-28 rounded-full" />
        <SkeletonBlock className="h-7 w-1/2 rounded-full" />
        <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      </View>
    </Skeleton>
  );
}

export default function AddFriendScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const preview = useFriendPreview(code);
  const refusal = REFUSALS.find((errorCode) => errorCode === getErrorCode(preview.error));
  return (
    <Screen>
      <Header title={t('friends.add.title')} />
      {refusal ? (
        <EmptyState
          icon={UserX}
          title={t(`friends.add.refusals.${refusal}`)}
          message={t(`errors.${refusal}`)}
        >
          <EnterCodeButton label={t('friends.add.enterAnother')} method="replace" />
        </EmptyState>
      ) : (
        <QueryState query={preview} skeleton={<PreviewSkeleton />}>
          {(data) => <FriendConfirmation preview={data} />}
        </QueryState>
      )}
    </Screen>
  );
}
