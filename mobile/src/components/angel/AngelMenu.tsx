import { useRouter } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearConversation } from '@/hooks/angel/useClearConversation';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function AngelMenu({
  hasMessages,
  onClose,
}: {
  hasMessages: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const clearing = useClearConversation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('angel.clear.title')}
        message={t('angel.clear.message')}
        confirmLabel={t('angel.clear.confirm')}
        isLoading={clearing.isPending}
        onConfirm={() => clearing.mutate(undefined, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('angel.title')} onClose={onClose}>
      <ListGroup>
        <ListRow icon={LibraryBig} title={t('angel.library.open')} onPress={() => openRoute('/library')} />
        <ListRow
          icon={ShieldCheck}
          title={t('angel.consent.screenTitle')}
          onPress={() => openRoute('/settings/angel')}
        />
        {hasMessages && (
          <ListRow
            isDestructive
            icon={Trash}
            title={t('angel.clear.action')}
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
