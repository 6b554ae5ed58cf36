import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RedirectWhenReady } from '@/components/app/RedirectWhenReady';

export default function FriendLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <RedirectWhenReady href={`/add-friend/${encodeURIComponent(code)}`} />;
}
