import { LESSONS } from '@ambo/core/learn/catalog';
import { countCompletedLessons } from '@ambo/core/learn/learner';
import { useRouter } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier, useUser } from '@/hooks/account/useUser';
import { RoseWindowSheet } from '../learn/RoseWindowSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RoseWindow } from '../ui/RoseWindow';

export function LearningList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const isPlus = useTier() === 'plus';
  const [isProgressOpen, setIsProgressOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<RoseWindow size={36} masteryByLessonId={user.masteryByLessonId} />}
          title={t('profile.progress')}
          value={t('common.step', { current: countCompletedLessons(user), total: LESSONS.length })}
          onPress={() => setIsProgressOpen(true)}
        />
        <ListRow
          icon={Target}
          title={t('profile.practice')}
          subtitle={t('profile.practiceDetail')}
          value={isPlus ? undefined : t('billing.tiers.plus')}
          onPress={() => router.navigate(isPlus ? '/practice' : '/paywall?reason=practice')}
        />
      </ListGroup>
      {isProgressOpen && <RoseWindowSheet onClose={() => setIsProgressOpen(false)} />}
    </>
  );
}
