import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '@/services/appServices';
import type { AppState } from '@/stores/appStore';
import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useAppState<Selected>(select: (state: AppState) => Selected): Selected {
  return useStore(useRuntime().store, select);
}
