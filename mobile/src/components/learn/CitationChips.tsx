import { getCatechismUrl, getScriptureUrl } from '@ambo/core/learn/citations';
import type { Citations } from '@ambo/core/learn/lesson';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { Chip } from '../ui/Chip';

export function CitationChips({ citations }: { citations: Citations }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  if (citations.scripture.length + citations.catechism.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {citations.scripture.map((reference) => (
        <Chip
          key={reference}
          icon={BookOpen}
          label={reference.replace('-', '–')}
          onPress={() => openUrl(getScriptureUrl(reference))}
        />
      ))}
      {citations.catechism.map((citation) => (
        <Chip
          key={citation}
          icon={ScrollText}
          label={t('learn.catechism', { paragraphs: citation.replace('-', '–') })}
          onPress={() => openUrl(getCatechismUrl(citation))}
        />
      ))}
    </View>
  );
}
