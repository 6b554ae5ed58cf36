import { CHAPTERS } from '@ambo/core/learn/catalog';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChapterColor } from '@/constants/colors';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

export function LibraryChapters(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenBody>
      <SectionLabel>{t('angel.library.browse')}</SectionLabel>
      <ListGroup>
        {CHAPTERS.map(({ order, title }) => (
          <ListRow
            key={order}
            title={title}
            onPress={() => router.push(`/library/${order}`)}
            leading={
              <View
                className="size-9 items-center justify-center rounded-tile"
                style={{ backgroundColor: getChapterColor(order) }}
              >
                <Text variant="bodyStrong" color="onDark" maxScale={MAX_BAR_TEXT_SCALE}>
                  {order}
                </Text>
              </View>
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t('angel.library.about')}
      </Text>
    </ScreenBody>
  );
}
