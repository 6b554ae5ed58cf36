import { useRouter } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTier, useUser } from '@/hooks/account/useUser';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Hidden until the learner has finished a quiz, before which nothing can have been missed. */
export function PracticeButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const tier = useTier();
  if (!useUser().lastActiveDate) return null;
  return (
    <Touchable
      aria-label={t('challenge.practice.title')}
      onPress={() => router.navigate(tier === 'plus' ? '/practice' : '/paywall?reason=practice')}
      className="items-center justify-center gap-1 rounded-card border border-border bg-surface px-2.5"
    >
      <Icon icon={Target} color="accentText" size={22} />
      <Text variant="smallStrong" maxScale={MAX_BAR_TEXT_SCALE}>
        {t('challenge.practice.title')}
      </Text>
    </Touchable>
  );
}
