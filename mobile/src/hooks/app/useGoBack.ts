import { useRouter } from 'expo-router';

/** Goes back, or to Learn when a link opened the screen with nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
