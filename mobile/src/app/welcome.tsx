import Feather from 'lucide-react-native/icons/feather';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LegalLinks } from '@/components/account/LegalLinks';
import { SignInButtons } from '@/components/account/SignInButtons';
import { Glow } from '@/components/ui/Glow';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { IconTile } from '@/components/ui/IconTile';
import { RoseWindow } from '@/components/ui/RoseWindow';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';

const HIGHLIGHTS = [
  { key: 'lessons', icon: Route },
  { key: 'angel', icon: Feather },
  { key: 'parish', icon: Users },
] as const;

export default function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const windowSize = Math.min(240, useWindowDimensions().height * 0.27);
  return (
    <GradientScreen
      footer={
        <>
          <SignInButtons />
          <LegalLinks color="onDarkMuted" />
        </>
      }
    >
      <Glow size={windowSize}>
        <RoseWindow size={windowSize} />
      </Glow>
      <Text
        role="heading"
        variant="display"
        color="onDark"
        maxScale={1}
        style={{ fontSize: 44, lineHeight: 52 }}
      >
        {t('common.appName')}
      </Text>
      <Text variant="reading" color="onDarkMuted" className="-mt-2 max-w-80 text-center">
        {t('onboarding.tagline')}
      </Text>
      <View className="flex-row pt-2">
        {HIGHLIGHTS.map(({ key, icon }) => (
          <View key={key} className="w-24 items-center gap-2">
            <IconTile icon={icon} tone="onDark" size={44} />
            <Text variant="caption" color="onDarkMuted" maxScale={MAX_BAR_TEXT_SCALE} className="text-center">
              {t(`onboarding.highlights.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </GradientScreen>
  );
}
