import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RedirectWhenReady } from '@/components/app/RedirectWhenReady';

export default function JoinLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <RedirectWhenReady href={`/invite/${encodeURIComponent(code)}`} />;
}
