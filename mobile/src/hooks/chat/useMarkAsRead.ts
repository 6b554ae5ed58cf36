import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markAsRead, uploadReadState } from '@/services/chat/readState';
import { useSession } from '../app/useSession';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks messages as read while the chat is visible, and tells the server once, when it is left. */
export function useMarkAsRead(groupId: string, newestMessageAt: number | undefined): void {
  const session = useSession();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isVisible = useIsFocused() && isInForeground;

  useEffect(() => {
    if (isVisible && newestMessageAt)
      markAsRead(session, groupId, newestMessageAt).catch(session.reportError);
  }, [groupId, isVisible, newestMessageAt, session]);

  useEffect(() => {
    if (!isVisible) return undefined;
    return () => void uploadReadState(session, groupId).catch(session.reportError);
  }, [groupId, isVisible, session]);
}
