import { getErrorCode } from '@ambo/core/common/errors';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import '../global.css';
import { RuntimeContext } from './hooks/app/useRuntime';
import { createI18n } from './locales/createI18n';
import { routes } from './routes';
import type { AppServices } from './services/appServices';
import { showErrorToast } from './services/device/toast';
import { type Runtime, startRuntime } from './stores/runtime';

// expo-router does this only in its own entry, which the app does not use. `ThemedRoot` hides it.
void preventAutoHideAsync();

/** Renders nothing, under the splash screen, until the fonts and SQLite are ready. */
export function App({ services }: { services: AppServices }): ReactNode {
  const [i18n] = useState(createI18n);
  const [runtime, setRuntime] = useState<Runtime | Error>();
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Lora_600SemiBold });

  useEffect(() => {
    const starting = startRuntime(services, (error) =>
      showErrorToast(i18n.t(`errors.${getErrorCode(error)}`)),
    );
    starting.then(setRuntime, (cause: unknown) => setRuntime(new Error('startRuntime failed', { cause })));
    return () => void starting.then(({ stop }) => stop(), services.reportError);
  }, [services, i18n]);

  if (runtime instanceof Error) throw runtime;
  if (!runtime || !(areFontsLoaded || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
