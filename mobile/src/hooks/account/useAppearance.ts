import type { Appearance } from '@ambo/core/account/preferences';
import { useCallback, useEffect } from 'react';
import { useRuntime } from '../app/useRuntime';
import { useUser } from './useUser';

/** Changes this phone's appearance. With a profile, use `useUpdatePreferences` instead. */
export function useSetAppearance(): (change: Partial<Appearance>) => void {
  const { store } = useRuntime();
  return useCallback(
    (change) => store.setState(({ appearance }) => ({ appearance: { ...appearance, ...change } })),
    [store],
  );
}

/** Copies the user's preferences to the phone's state, which the next launch reads first. */
export function useAppearanceSync(): void {
  const { theme, textSize } = useUser();
  const setAppearance = useSetAppearance();
  useEffect(() => setAppearance({ theme, textSize }), [setAppearance, theme, textSize]);
}
