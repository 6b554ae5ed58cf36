import Church from 'lucide-react-native/icons/church';
import Feather from 'lucide-react-native/icons/feather';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STARTERS = [
  { id: 'eucharist', icon: Wheat },
  { id: 'confession', icon: Church },
  { id: 'suffering', icon: Sunrise },
  { id: 'prayer', icon: HandHeart },
] as const;

interface GreetingProps {
  canAsk: boolean;
  onAsk: (text: string) => void;
}

export function Greeting({ canAsk, onAsk }: GreetingProps): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-5 px-5 py-4"
    >
      <Entrance>
        <View className="items-center gap-1.5">
          <View className="mb-2 size-20 items-center justify-center rounded-b-card rounded-t-[40px] border-[1.5px] border-accent bg-accent-muted pt-1">
            <Icon icon={Feather} color="accentText" size={34} />
          </View>
          <Text role="heading" variant="title" maxScale={1.4} className="text-center">
            {t('angel.greeting.title')}
          </Text>
          <Text color="textMuted" className="text-center">
            {t('angel.greeting.message')}
          </Text>
        </View>
      </Entrance>
      {canAsk && (
        <Entrance index={1}>
          <View className="flex-row flex-wrap gap-2.5">
            {STARTERS.map(({ id, icon }) => (
              <Touchable
                key={id}
                onPress={() => onAsk(t(`angel.starters.${id}`))}
                className={`grow gap-2 rounded-card border border-border bg-surface p-3 ${isCramped ? 'basis-full' : 'basis-2/5'}`}
              >
                <IconTile icon={icon} />
                <Text variant="secondaryStrong">{t(`angel.starters.${id}`)}</Text>
              </Touchable>
            ))}
          </View>
        </Entrance>
      )}
    </ScrollView>
  );
}
