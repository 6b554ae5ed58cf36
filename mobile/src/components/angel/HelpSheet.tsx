import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const HELP_LINES = [
  { id: 'emergency', icon: Siren, url: 'tel:911' },
  { id: 'lifelineCall', icon: Phone, url: 'tel:988' },
  { id: 'lifelineText', icon: MessageCircle, url: 'sms:988' },
  { id: 'childAbuse', icon: Phone, url: 'tel:18004224453' },
  { id: 'domesticViolence', icon: Phone, url: 'tel:18007997233' },
  { id: 'international', icon: Globe, url: 'https://findahelpline.com' },
] as const;

export function HelpSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: openLine } = useMutation({ mutationFn: (url: string) => openURL(url) });
  return (
    <Sheet title={t('angel.help.title')} onClose={onClose}>
      <Text color="textMuted">{t('angel.help.message')}</Text>
      <ListGroup>
        {HELP_LINES.map(({ id, icon, url }) => (
          <ListRow
            key={id}
            role="link"
            icon={icon}
            title={t(`angel.help.${id}.title`)}
            subtitle={t(`angel.help.${id}.subtitle`)}
            isDestructive={id === 'emergency'}
            onPress={() => openLine(url)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textMuted">
        {t('angel.help.priest')}
      </Text>
    </Sheet>
  );
}
