import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Feather from 'lucide-react-native/icons/feather';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useReturnToLesson } from '@/hooks/angel/useReturnToLesson';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { GradientHeader } from '../ui/GradientHeader';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { AngelMenu } from './AngelMenu';

interface AngelHeaderProps {
  remainingCount: number | undefined;
  hasMessages: boolean;
}

export function AngelHeader({ remainingCount, hasMessages }: AngelHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  const returnToLesson = useReturnToLesson();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <GradientHeader className="flex-row items-center pb-4 pl-5 pr-1">
      {returnToLesson && (
        <IconButton
          icon={ChevronLeft}
          label={t('angel.backToLesson')}
          color="onDark"
          onPress={returnToLesson}
          className="mr-3 rounded-tile bg-on-dark-border"
        />
      )}
      {!isCramped && !returnToLesson && (
        <View className="mr-3">
          <IconTile icon={Feather} tone="accent" size={44} />
        </View>
      )}
      <View className="flex-1 pr-2">
        <Text role="heading" variant="heading" color="onDark" maxScale={1}>
          {t('angel.title')}
        </Text>
        {!isCramped && (
          <Text variant="caption" color="onDarkMuted" maxScale={MAX_BAR_TEXT_SCALE}>
            {t('angel.subtitle')}
          </Text>
        )}
      </View>
      {remainingCount !== undefined && (
        <View
          accessible
          aria-label={t('angel.remainingLabel', { count: remainingCount })}
          className="rounded-full bg-on-dark-border px-3 py-2"
        >
          <Text variant="captionStrong" color="onDark" maxScale={MAX_BAR_TEXT_SCALE}>
            {t('angel.remaining', { count: remainingCount })}
          </Text>
        </View>
      )}
      <IconButton
        icon={EllipsisVertical}
        label={t('angel.menu.open')}
        color="onDark"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <AngelMenu hasMessages={hasMessages} onClose={() => setIsMenuOpen(false)} />}
    </GradientHeader>
  );
}
