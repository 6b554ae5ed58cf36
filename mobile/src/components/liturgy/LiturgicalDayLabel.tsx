import { shortenCelebrationName } from '@ambo/core/liturgy/liturgicalDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useToday } from '@/hooks/app/useToday';
import { useLiturgicalDays } from '@/hooks/liturgy/useLiturgicalDays';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ColorSwatch } from './ColorSwatch';
import { LiturgicalWeekSheet } from './LiturgicalWeekSheet';

const TEXT_PROPS = { variant: 'caption', color: 'onDarkMuted', maxScale: MAX_BAR_TEXT_SCALE } as const;
const HIT_SLOP = { top: 13, bottom: 13 };

/** Today's celebration and its color, or the plain date until the calendar has been fetched. */
export function LiturgicalDayLabel(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const days = useLiturgicalDays(today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const liturgicalDay = days.find(({ day }) => day === today);

  if (!liturgicalDay) return <Text {...TEXT_PROPS}>{format(parseISO(today), 'EEEE, MMMM d')}</Text>;
  const { name, color } = liturgicalDay;
  return (
    <>
      <Touchable
        aria-label={t('learn.liturgy.label', { name, color: t(`learn.liturgy.colors.${color}`) })}
        hitSlop={HIT_SLOP}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-1.5"
      >
        <ColorSwatch color={color} size={11} />
        <Text {...TEXT_PROPS} numberOfLines={2} className="flex-1">
          {shortenCelebrationName(name)}
        </Text>
      </Touchable>
      {isSheetOpen && <LiturgicalWeekSheet days={days} color={color} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
