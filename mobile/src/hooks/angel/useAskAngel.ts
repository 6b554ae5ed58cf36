import { hasCrisisSigns } from '@ambo/core/angel/crisis';
import type { QuestionInput } from '@ambo/core/angel/message';
import { getErrorCode } from '@ambo/core/common/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askAngel } from '@/services/angel/conversation';
import { showErrorToast } from '@/services/device/toast';
import { useUpdatePreferences } from '../account/useUpdatePreferences';
import { useIsOnline } from '../app/useIsOnline';
import { useSession } from '../app/useSession';
import { useAngelConsent } from './useAngelConsent';

export const ASK_MUTATION_KEY = ['askAngel'];

/** `onSent` runs once the question is in the conversation, which may be after a consent. */
type Ask = (question: QuestionInput, onSent?: () => void) => void;

interface AskState {
  ask: Ask;
  /** Set while a question waits for the user's consent. */
  consentRequest: { accept: (providerName: string) => void; decline: () => void } | null;
}

export function useAskAngel(): AskState {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { provider, hasConsented } = useAngelConsent();
  const updatePreferences = useUpdatePreferences();
  const [deferred, setDeferred] = useState<{ send: () => void } | null>(null);
  const { mutate } = useMutation({
    mutationKey: ASK_MUTATION_KEY,
    mutationFn: (question: QuestionInput) => askAngel(session, question),
    meta: { isErrorHandled: true },
    onError: (error, { text }) => {
      const errorCode = getErrorCode(error);
      if (errorCode === 'angel-consent-required') void provider.refetch();
      // The phone has already answered a crisis by itself.
      if (!hasCrisisSigns(text)) showErrorToast(t(`errors.${errorCode}`));
    },
  });

  const ask: Ask = (question, onSent) => {
    const send = (): void => {
      mutate(question);
      onSent?.();
    };
    if (hasCrisisSigns(question.text)) send();
    else if (!isOnline) showErrorToast(t('errors.offline'));
    else if (hasConsented) send();
    else setDeferred({ send });
  };

  return {
    ask,
    consentRequest: deferred && {
      accept: (providerName) => {
        updatePreferences({ angelConsentProvider: providerName });
        deferred.send();
        setDeferred(null);
      },
      decline: () => setDeferred(null),
    },
  };
}
