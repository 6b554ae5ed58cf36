import { getLessonSummary } from '@ambo/core/learn/catalog';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function RelatedLessonLink({ lessonId }: { lessonId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const href = { pathname: '/', params: { lessonId } };
  return (
    <Touchable
      role="link"
      // From the Library, `navigate` would stack a second set of tabs.
      onPress={() => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href))}
      className="min-h-11 flex-row items-center gap-3 border-t border-border pt-3"
    >
      <IconTile icon={Route} />
      <View className="flex-1">
        <Text variant="small" color="textMuted">
          {t('angel.relatedLesson')}
        </Text>
        <Text variant="secondaryStrong">{getLessonSummary(lessonId).title}</Text>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}
