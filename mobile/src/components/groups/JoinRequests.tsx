import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJoinRequests } from '@/hooks/groups/useJoinRequests';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { JoinRequestRow } from './JoinRequestRow';

/** Each shown request reads its note from the server. */
const REQUEST_PAGE_SIZE = 10;

export function JoinRequests({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const requests = useJoinRequests(groupId, true);
  const [shownCount, setShownCount] = useState(REQUEST_PAGE_SIZE);
  if (requests.length === 0) return null;

  return (
    <View className="mt-1 gap-2">
      <SectionLabel>{t('groups.requests.title', { count: requests.length })}</SectionLabel>
      <Card>
        {requests.slice(0, shownCount).map((request, index) => (
          <View
            key={`${request.userId}/${request.requestedAt}`}
            className={index > 0 ? 'border-t border-border' : ''}
          >
            <JoinRequestRow request={request} />
          </View>
        ))}
      </Card>
      {requests.length > shownCount && (
        <Button
          label={t('groups.requests.showMore')}
          variant="link"
          size="small"
          onPress={() => setShownCount(shownCount + REQUEST_PAGE_SIZE)}
        />
      )}
    </View>
  );
}
