import Archive from 'lucide-react-native/icons/archive';
import Bot from 'lucide-react-native/icons/bot';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const TERMS = [
  { id: 'software', icon: Bot },
  { id: 'provider', icon: Send },
  { id: 'identity', icon: EyeOff },
  { id: 'history', icon: Archive },
] as const;

export function ConsentTerms({ providerName }: { providerName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {TERMS.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`angel.consent.${id}.title`)}
          subtitle={t(`angel.consent.${id}.subtitle`, { providerName })}
        />
      ))}
    </ListGroup>
  );
}
