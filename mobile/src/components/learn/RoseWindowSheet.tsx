import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/hooks/account/useUser';
import { RoseWindow } from '../ui/RoseWindow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ChapterProgress } from './ChapterProgress';

export function RoseWindowSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { masteryByLessonId } = useUser();
  return (
    <Sheet title={t('learn.window.title')} onClose={onClose}>
      <View className="items-center gap-3">
        <RoseWindow size={240} masteryByLessonId={masteryByLessonId} />
        <Text variant="secondary" color="textMuted" className="text-center">
          {t('learn.window.message')}
        </Text>
      </View>
      <ChapterProgress />
    </Sheet>
  );
}
