import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/app/useGoBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
}

/** The plain header of a pushed screen. */
export function Header({ title, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-1 pb-1 pl-2 pr-3" style={{ paddingTop: top + 6 }}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      <Text role="heading" variant="headline" maxScale={1.4} numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}
