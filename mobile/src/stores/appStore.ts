import type { Appearance } from '@ambo/core/account/preferences';
import type { Href } from 'expo-router';
import { createStore, type StoreApi } from 'zustand';
import type { Session } from '@/services/session/session';

export interface AppState {
  session: Session | null;
  appearance: Appearance;
  /** A screen that a link or a push asked for. It opens once the user has a profile. */
  pendingRoute: Href | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(session: Session | null, appearance: Appearance): AppStore {
  return createStore<AppState>(() => ({ session, appearance, pendingRoute: null }));
}
