import { type Chapter, CHAPTERS } from '@ambo/core/learn/catalog';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LibraryEntryList } from '@/components/angel/LibraryEntryList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLibraryChapter } from '@/hooks/angel/useLibrary';

function ChapterEntries({ chapter }: { chapter: Chapter }): ReactNode {
  const entries = useLibraryChapter(chapter.order);
  return (
    <Screen>
      <Header title={chapter.title} />
      <LibraryEntryList query={entries} />
    </Screen>
  );
}

export default function LibraryChapterScreen(): ReactNode {
  const { chapterOrder } = useLocalSearchParams<{ chapterOrder: string }>();
  const chapter = CHAPTERS.find(({ order }) => order === Number(chapterOrder));
  return chapter ? <ChapterEntries chapter={chapter} /> : <Redirect href="/library" />;
}
