import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SourceFilterProps {
  sources: string[];
  /** `null` selects every source. */
  selectedSource: string | null;
  onSelect: (source: string | null) => void;
}

export function SourceFilter({ sources, selectedSource, onSelect }: SourceFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('grow.news.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5 py-2"
      >
        {[null, ...sources].map((source) => {
          const isSelected = source === selectedSource;
          return (
            <Touchable
              key={source ?? ''}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                void selectionAsync();
                onSelect(source);
              }}
              className="min-h-11 justify-center"
            >
              <View
                className={`rounded-full border px-4 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
              >
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxScale={MAX_BAR_TEXT_SCALE}
                >
                  {source ?? t('grow.news.allSources')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
