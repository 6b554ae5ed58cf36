import { getAngelProviderCallable } from '@ambo/core/angel/callables';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callFunction } from '@/services/firebase/callFunction';
import { useUser } from '../account/useUser';
import { useSession } from '../app/useSession';

interface AngelConsent {
  provider: UseQueryResult<{ providerName: string }>;
  hasConsented: boolean;
}

export function useAngelConsent(): AngelConsent {
  const { functions } = useSession();
  const { angelConsentProvider } = useUser();
  const provider = useQuery({
    queryKey: ['angelProvider'],
    queryFn: () => callFunction(functions, getAngelProviderCallable, {}),
    // Until the server has answered, the provider is taken to be the one that the user agreed to.
    initialData: angelConsentProvider ? { providerName: angelConsentProvider } : undefined,
  });
  return { provider, hasConsented: angelConsentProvider === provider.data?.providerName };
}
