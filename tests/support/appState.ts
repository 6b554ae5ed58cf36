import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Moves the app to the background or the foreground. Clear `AppState.addEventListener` before each launch. */
export function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [type, listener] of AppState.addEventListener.mock.calls)
      if (type === 'change') listener(state);
  });
}
