import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

/** A sample lesson card, in the current theme and text size. */
export function ReadingPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 pt-2">
      <SectionLabel>{t('settings.preview.label')}</SectionLabel>
      <Card className="items-start gap-3 p-5">
        <Text variant="heading">{t('settings.preview.title')}</Text>
        <Text variant="reading">{t('settings.preview.text')}</Text>
        <Chip icon={BookOpen} label={t('settings.preview.citation')} />
      </Card>
    </View>
  );
}
