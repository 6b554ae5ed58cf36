import type { Assignment } from '@ambo/core/study/assignment';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

interface AssignmentMenuProps {
  assignment: Assignment;
  isWithdrawing: boolean;
  onWithdraw: () => void;
}

export function AssignmentMenu({ assignment, isWithdrawing, onWithdraw }: AssignmentMenuProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'withdraw'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openEditor = (): void =>
    router.navigate(`/group/${assignment.groupId}/assign?assignmentId=${assignment.id}`);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('study.menu')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('study.menu')}
          actions={[
            { icon: Pencil, label: t('study.edit'), onPress: openEditor },
            {
              icon: Undo,
              label: t('study.withdraw.action'),
              isDestructive: true,
              onPress: () => setOpenSheet('withdraw'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'withdraw' && (
        <ConfirmSheet
          title={t('study.withdraw.title')}
          message={t('study.withdraw.message')}
          confirmLabel={t('study.withdraw.confirm')}
          isDestructive
          isLoading={isWithdrawing}
          onConfirm={onWithdraw}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
