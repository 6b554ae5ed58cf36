import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);
const getIsInForeground = (): boolean => focusManager.isFocused();

/** Whether this screen has the focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribe, getIsInForeground);
  return isFocused && isInForeground;
}
