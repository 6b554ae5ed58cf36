import type { LiturgicalColor, LiturgicalDay } from '@ambo/core/liturgy/liturgicalDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ColorSwatch } from './ColorSwatch';

const DAYS_PER_WEEK = 7;

interface LiturgicalWeekSheetProps {
  /** In order, from today. */
  days: LiturgicalDay[];
  /** Today's color, which the sheet explains. */
  color: LiturgicalColor;
  onClose: () => void;
}

export function LiturgicalWeekSheet({ days, color, onClose }: LiturgicalWeekSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('learn.liturgy.title')} onClose={onClose}>
      <Text color="textMuted">{t(`learn.liturgy.meanings.${color}`)}</Text>
      <ListGroup>
        {days.slice(0, DAYS_PER_WEEK).map((entry) => (
          <ListRow
            key={entry.day}
            leading={<ColorSwatch color={entry.color} size={20} />}
            title={entry.name}
            subtitle={`${format(parseISO(entry.day), 'EEE, MMM d')} · ${t(`learn.liturgy.colors.${entry.color}`)}`}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t('learn.liturgy.calendarNote')}
      </Text>
    </Sheet>
  );
}
