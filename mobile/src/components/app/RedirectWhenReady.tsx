import { type Href, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useOpenWhenReady } from '@/hooks/app/usePendingRoute';
import { useAppState } from '@/hooks/app/useRuntime';

/** The screen of a public link. It leaves at once; `href` opens after sign-in and onboarding. */
export function RedirectWhenReady({ href }: { href: Extract<Href, string> }): ReactNode {
  const router = useRouter();
  const openWhenReady = useOpenWhenReady();
  const isSignedIn = useAppState((state) => state.session !== null);

  useEffect(() => {
    router.dismissTo(isSignedIn ? '/' : '/welcome');
    openWhenReady(href);
  }, [href, isSignedIn, openWhenReady, router]);
  return null;
}
