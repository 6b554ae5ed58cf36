import { getAngelProviderCallable } from '@ambo/core/angel/callables';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callFunction } from '@/services/firebase/callFunction';
import { useUser } from '../account/useUser';
import { useSession } from '../app/useSession';

interface AngelConsent {
  provider: UseQueryResult<{ providerName: string }>;
  /** Until the provider is known any consent passes here. The server checks the name itself. */
  hasConsented: boolean;
}

export function useAngelConsent(): AngelConsent {
  const { functions } = useSession();
  const { angelConsentProvider } = useUser();
  const provider = useQuery({
    queryKey: ['angelProvider'],
    queryFn: () => callFunction(functions, getAngelProviderCallable, {}),
  });
  const hasConsented = provider.data
    ? angelConsentProvider === provider.data.providerName
    : angelConsentProvider !== null;
  return { provider, hasConsented };
}
