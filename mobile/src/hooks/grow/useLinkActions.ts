import { useMutation } from '@tanstack/react-query';
import { Linking, Share } from 'react-native';

interface TitledLink {
  title: string;
  url: string;
}

/** Opens the system's share sheet. Android ignores a separate `url`, so the message holds it. */
export function useShareLink(): (link: TitledLink) => void {
  return useMutation({
    mutationFn: ({ title, url }: TitledLink) => Share.share({ message: `${title}\n${url}` }),
  }).mutate;
}

/** Opens an address in the app that handles it, such as YouTube. Leaving Ambo pauses its player. */
export function useOpenExternalUrl(): (url: string) => void {
  return useMutation({ mutationFn: (url: string) => Linking.openURL(url) }).mutate;
}
