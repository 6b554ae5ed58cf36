import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { signIn } from '@/services/signIn/signIn';
import type { SignInMethod } from '@/services/signIn/signInProvider';
import { useServices } from '../app/useRuntime';

interface SignIn {
  methods: SignInMethod[];
  isPending: boolean;
  error: Error | null;
  start: (method: SignInMethod) => void;
  cancel: () => void;
}

export function useSignIn(): SignIn {
  const { firebase, signInProvider } = useServices();
  const abortController = useRef<AbortController>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (method: SignInMethod) => {
      abortController.current = new AbortController();
      return signIn(firebase.auth, signInProvider, method, abortController.current.signal);
    },
    meta: { isErrorHandled: true },
  });

  function cancel(): void {
    abortController.current?.abort();
    reset();
  }

  return { methods: signInProvider.methods, isPending, error, start: mutate, cancel };
}
