import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens an http or https address in the in-app browser. */
export function useOpenUrl(): (url: string) => void {
  return useMutation({ mutationFn: (url: string) => openBrowserAsync(url) }).mutate;
}
