import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useFriendMutation } from '@/hooks/friends/useFriendMutation';
import { showToast } from '@/services/device/toast';
import { addFriend } from '@/services/friends/friendList';
import type { CodePreview } from '@/services/friends/previewFriend';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Glow } from '../ui/Glow';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 112;

/** Shows whose code it is. Nobody is added until the user agrees. */
export function FriendConfirmation({ preview }: { preview: CodePreview }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const addition = useFriendMutation(addFriend);
  const { userId, displayName: name, isFriend, code } = preview;

  function finishAddition(): void {
    showToast(t('friends.add.added', { name }));
    router.dismissTo('/profile');
  }

  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-5 py-10">
        <Glow size={AVATAR_SIZE}>
          <Avatar seed={userId} name={name} size={AVATAR_SIZE} />
        </Glow>
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        <Text color="textMuted" className="text-center">
          {t(isFriend ? 'friends.add.alreadyFriends' : 'friends.add.question')}
        </Text>
      </ScrollView>
      <ScreenFooter>
        {isFriend ? (
          <Button label={t('common.done')} onPress={() => router.dismissTo('/profile')} />
        ) : (
          <>
            <Button
              label={t('friends.add.confirm')}
              icon={UserPlus}
              isLoading={addition.isPending}
              onPress={() => addition.mutate(code, { onSuccess: finishAddition })}
            />
            <Button label={t('friends.add.decline')} variant="link" size="small" onPress={goBack} />
          </>
        )}
      </ScreenFooter>
    </>
  );
}
