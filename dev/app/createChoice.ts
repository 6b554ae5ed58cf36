import { createStore, type StoreApi } from 'zustand';

/** Lets a fake service ask the developer to choose, as a system dialog would ask a user. */
export interface Choice<Option> {
  /** `resolve` is set while a choice is requested. */
  store: StoreApi<{ resolve: ((option: Option | null) => void) | null }>;
  /** Resolves to `null` when the dialog is cancelled. */
  requestChoice: () => Promise<Option | null>;
}

export function createChoice<Option>(): Choice<Option> {
  const store: Choice<Option>['store'] = createStore(() => ({ resolve: null }));
  return {
    store,
    requestChoice: () =>
      new Promise<Option | null>((resolve) => store.setState({ resolve })).finally(() =>
        store.setState({ resolve: null }),
      ),
  };
}
