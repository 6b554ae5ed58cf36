import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useOpenInvite } from '@/hooks/groups/useOpenInvite';
import { Button } from '../ui/Button';
import { CodeEntrySheet } from '../ui/CodeEntrySheet';

interface EnterCodeButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  /** How the screen of the entered code opens. */
  method: 'navigate' | 'replace';
}

export function EnterCodeButton({ method, ...buttonProps }: EnterCodeButtonProps): ReactNode {
  const openInvite = useOpenInvite(method);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Keyboard} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <CodeEntrySheet kind="friend" onSubmit={openInvite} onClose={() => setIsOpen(false)} />}
    </>
  );
}
