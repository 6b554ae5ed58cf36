import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { HelpSheet } from './HelpSheet';

export function HelpButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('angel.help.open')} icon={Phone} size="small" onPress={() => setIsOpen(true)} />
      {isOpen && <HelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
