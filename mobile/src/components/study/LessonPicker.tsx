import { CHAPTERS, LESSONS } from '@ambo/core/learn/catalog';
import { getSearchKey } from '@ambo/core/groups/memberSearch';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';
import { LessonBadge } from './LessonBadge';

interface LessonPickerProps {
  assignedLessonIds: string[];
  onSelect: (lessonId: string) => void;
}

export function LessonPicker({ assignedLessonIds, onSelect }: LessonPickerProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const searchKeys = searchText.split(/\s+/).map(getSearchKey);
  const lessons = LESSONS.filter(({ id, title, summary }) => {
    const lessonKey = getSearchKey(`${id} ${title} ${summary}`);
    return searchKeys.every((searchKey) => lessonKey.includes(searchKey));
  });

  return (
    <>
      <View className="px-5 pt-2">
        <TextField
          label={t('study.picker.search')}
          placeholder={t('study.picker.example')}
          value={searchText}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={lessons}
        extraData={assignedLessonIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 20 }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('study.picker.emptyTitle')}
            message={t('study.picker.emptyMessage')}
          />
        }
        renderItem={({ item: lesson, index }) => {
          const { id, title, summary, chapterOrder } = lesson;
          const isAssigned = assignedLessonIds.includes(id);
          return (
            <View className="gap-2 pb-2">
              {lessons[index - 1]?.chapterOrder !== chapterOrder && (
                <SectionLabel className="pt-3">{`${chapterOrder} · ${CHAPTERS[chapterOrder - 1]?.title}`}</SectionLabel>
              )}
              <Card>
                <ListRow
                  leading={<LessonBadge lesson={lesson} />}
                  title={title}
                  subtitle={summary}
                  value={isAssigned ? t('study.picker.assigned') : undefined}
                  onPress={isAssigned ? undefined : () => onSelect(id)}
                />
              </Card>
            </View>
          );
        }}
      />
    </>
  );
}
