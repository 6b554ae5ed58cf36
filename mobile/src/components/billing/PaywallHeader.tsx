import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { GradientHeader } from '../ui/GradientHeader';
import { IconButton } from '../ui/IconButton';
import { RoseWindow } from '../ui/RoseWindow';
import { Text } from '../ui/Text';

export function PaywallHeader({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isCramped = useIsLayoutCramped();
  return (
    <GradientHeader className="px-2 pb-4">
      <View className="items-center gap-1">
        {!isCramped && <RoseWindow size={84} />}
        <Text role="heading" variant="display" color="onDark" maxScale={isCramped ? 1 : MAX_BAR_TEXT_SCALE}>
          {t('billing.title')}
        </Text>
        <Text
          aria-live="polite"
          color="onDarkMuted"
          maxScale={MAX_BAR_TEXT_SCALE}
          className="px-5 text-center"
        >
          {message}
        </Text>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="onDark"
          onPress={goBack}
          className="absolute left-0 top-0"
        />
      </View>
    </GradientHeader>
  );
}
