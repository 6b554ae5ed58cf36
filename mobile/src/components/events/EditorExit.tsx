import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { LeaveGuard } from '@/components/ui/LeaveGuard';

interface EditorExitProps {
  isDirty: boolean;
  isSaved: boolean;
}

/** Asks before an edited form closes, and closes the screen once the form is saved. */
export function EditorExit({ isDirty, isSaved }: EditorExitProps): ReactNode {
  const router = useRouter();
  // An effect runs after the guard has unmounted; a mutation callback would run before.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved, router]);
  return isDirty && !isSaved && <LeaveGuard />;
}
