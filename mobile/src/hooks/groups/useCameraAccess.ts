import { useCameraPermissions } from 'expo-camera';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState, Linking } from 'react-native';
import { useServices } from '../app/useRuntime';

interface CameraAccess {
  /** `undefined` until the system has answered. */
  status: 'undetermined' | 'granted' | 'denied' | undefined;
  /** Shows the system's prompt, or opens Settings once the system no longer shows it. */
  requestAccess: () => void;
}

/** Read again on focus and on a return from Settings. Hide Scan buttons while it is `denied`. */
export function useCameraAccess(): CameraAccess {
  const { reportError } = useServices();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const mustOpenSettings = permission?.status === 'denied' && !permission.canAskAgain;

  useFocusEffect(
    useCallback(() => {
      const refreshPermission = (): void => void getPermission().catch(reportError);
      refreshPermission();
      const subscription = AppState.addEventListener('change', refreshPermission);
      return () => subscription.remove();
    }, [getPermission, reportError]),
  );

  const requestAccess = useCallback(() => {
    (mustOpenSettings ? Linking.openSettings() : requestPermission()).catch(reportError);
  }, [mustOpenSettings, reportError, requestPermission]);

  return { status: permission?.status, requestAccess };
}
