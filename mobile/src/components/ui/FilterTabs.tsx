import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';

interface FilterTabsProps<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Underlined tabs that filter the list beneath them. */
export function FilterTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: FilterTabsProps<Key>): ReactNode {
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          className="min-h-11 grow items-center justify-center"
        >
          <Text
            variant="secondaryStrong"
            color={key === selectedKey ? 'text' : 'textMuted'}
            maxScale={MAX_BAR_TEXT_SCALE}
          >
            {label}
          </Text>
          {key === selectedKey && (
            <View className="absolute inset-x-0 -bottom-px h-[3px] rounded-full bg-accent" />
          )}
        </Touchable>
      ))}
    </View>
  );
}
