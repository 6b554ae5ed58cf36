import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupGate } from '@/components/groups/GroupGate';

export default function GroupLayout(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return (
    <GroupGate key={groupId} groupId={groupId}>
      <Stack screenOptions={{ headerShown: false }} />
    </GroupGate>
  );
}
