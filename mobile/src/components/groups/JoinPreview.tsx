import type { InvitePreview } from '@ambo/core/groups/callables';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '@/hooks/groups/useGroup';
import { useOwnMemberships } from '@/hooks/groups/useMemberships';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScreenBody } from '../ui/Screen';
import { GroupSummary } from './GroupSummary';
import { JoinRequestForm } from './JoinRequestForm';

const STATUS_ICONS = { active: CircleCheck, pending: Clock, rejected: Info };

/** Follows the user's membership, so an approval shows without leaving the screen. */
export function JoinPreview({ group, rawCode }: InvitePreview & { rawCode: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: joinedGroup } = useGroup(group.id);
  const status = useOwnMemberships().data?.find(({ groupId }) => groupId === group.id)?.status;

  return (
    <ScreenBody>
      <GroupSummary group={joinedGroup ?? group} />
      {status && status !== 'removed' && (
        <Notice icon={STATUS_ICONS[status]} message={t(`groups.preview.${status}`)} />
      )}
      {status === 'active' && (
        <Button
          label={t('groups.preview.open')}
          onPress={() => router.replace(`/group/${group.id}`)}
          className="mt-auto"
        />
      )}
      {status === 'pending' && (
        <Button
          label={t('groups.preview.backToGroups')}
          variant="secondary"
          onPress={() => router.dismissTo('/groups')}
          className="mt-auto"
        />
      )}
      {status !== 'active' && status !== 'pending' && <JoinRequestForm rawCode={rawCode} />}
    </ScreenBody>
  );
}
