import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** On a cramped screen, more tabs than this fit only at the default text size. */
const MAX_SCALED_TAB_COUNT = 3;

interface SegmentedTabsProps<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Tabs on the header gradient. They scroll sideways when they do not fit. */
export function SegmentedTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>): ReactNode {
  const maxScale = useIsLayoutCramped() && tabs.length > MAX_SCALED_TAB_COUNT ? 1 : MAX_BAR_TEXT_SCALE;
  return (
    <View role="tablist" className="overflow-hidden rounded-[14px] bg-on-dark-surface">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow p-0.5">
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => {
              void selectionAsync();
              onSelect(key);
            }}
            className={`min-h-11 grow items-center justify-center rounded-tile px-1.5 ${key === selectedKey ? 'bg-white' : ''}`}
          >
            <Text
              variant="secondaryStrong"
              color={key === selectedKey ? 'onAccent' : 'onDarkMuted'}
              maxScale={maxScale}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
