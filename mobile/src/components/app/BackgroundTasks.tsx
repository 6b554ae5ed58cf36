import type { ReactNode } from 'react';
import { useAppearanceSync } from '@/hooks/account/useAppearance';
import { usePendingRoute } from '@/hooks/app/usePendingRoute';
import { useChatSync } from '@/hooks/chat/useChatSync';
import { useGroupsSync } from '@/hooks/groups/useGroupsSync';
import { useEntitlementSync } from '@/hooks/billing/useEntitlementSync';
import { usePushSync } from '@/hooks/push/usePushSync';

/** Runs for as long as a user with a profile is signed in, whichever screen is open. */
export function BackgroundTasks(): ReactNode {
  useAppearanceSync();
  usePendingRoute();
  useGroupsSync();
  useChatSync();
  usePushSync();
  useEntitlementSync();
  return null;
}
