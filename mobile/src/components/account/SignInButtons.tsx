import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  const { methods, isPending, error, start, cancel } = useSignIn();
  const errorMessage = useErrorMessage(error);

  if (isPending) {
    return (
      <>
        <Button label={t('onboarding.signingIn')} variant="white" isLoading onPress={cancel} />
        <Button label={t('common.cancel')} variant="onDark" onPress={cancel} />
      </>
    );
  }
  return (
    <>
      {error && <Notice icon={CircleAlert} tone="danger" message={errorMessage} />}
      {methods.map((method) => (
        <Button
          key={method}
          label={t(`onboarding.continueWith.${method}`)}
          variant={method === 'apple' ? 'black' : 'white'}
          onPress={() => start(method)}
        />
      ))}
    </>
  );
}
