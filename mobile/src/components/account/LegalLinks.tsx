import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { useServices } from '@/hooks/app/useRuntime';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks({ color = 'textMuted' }: { color?: ColorToken }): ReactNode {
  const { t } = useTranslation();
  const { siteUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openUrl(`${siteUrl}/${page}`)}
          className="min-h-11 justify-center px-2.5"
        >
          <Text variant="caption" color={color} className="underline">
            {t(`common.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
