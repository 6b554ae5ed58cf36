import { type Invite, type InviteKind, parseInviteInput } from '@ambo/core/groups/inviteCode';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface CodeEntrySheetProps {
  /** The kind of a bare code. A pasted link carries its own. */
  kind: InviteKind;
  onSubmit: (invite: Invite) => void;
  /** Also called before `onSubmit`. */
  onClose: () => void;
  /** Shown under the button. */
  children?: ReactNode;
}

export function CodeEntrySheet({ kind, onSubmit, onClose, children }: CodeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [refusedInput, setRefusedInput] = useState<string>();

  function submitInput(): void {
    const invite = parseInviteInput(input, kind);
    if (!invite) return setRefusedInput(input);
    onClose();
    onSubmit(invite);
  }

  return (
    <Sheet title={t(`groups.codeEntry.${kind}.title`)} onClose={onClose}>
      <TextField
        isInSheet
        label={t(`groups.codeEntry.${kind}.label`)}
        hint={t('groups.codeEntry.hint')}
        errorKey={input === refusedInput ? 'groups.codeEntry.invalid' : undefined}
        value={input}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setInput}
        onSubmitEditing={submitInput}
      />
      <Button label={t('common.continue')} onPress={submitInput} />
      {children}
    </Sheet>
  );
}
