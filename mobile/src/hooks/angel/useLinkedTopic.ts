import { type Topic, topicSchema } from '@ambo/core/angel/message';
import { useLocalSearchParams, useNavigation } from 'expo-router';

/** The lesson card named by the route's `lessonId` and `cardTitle`. */
export function useLinkedTopic(): { topic: Topic | null; clearTopic: () => void } {
  const navigation = useNavigation<{ setParams: (params: Partial<Topic>) => void }>();
  const topic = topicSchema.safeParse(useLocalSearchParams()).data ?? null;
  return { topic, clearTopic: () => navigation.setParams({ cardTitle: undefined }) };
}
