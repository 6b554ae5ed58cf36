import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/app/useGoBack';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function StepHeader({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const label = t('common.step', { current: stepIndex + 1, total: stepCount });
  return (
    <View className="flex-row items-center gap-3 pl-2 pr-5" style={{ paddingTop: top + 6 }}>
      <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={goBack} />
      <View className="flex-1">
        <ProgressBar label={label} value={stepIndex + 1} max={stepCount} />
      </View>
      <Text variant="secondaryStrong" color="textMuted" maxScale={MAX_BAR_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
