import { shiftDay } from '@ambo/core/common/days';
import { getCurrentStreak, getLongestStreak } from '@ambo/core/learn/streak';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useUser } from '@/hooks/account/useUser';
import { useToday } from '@/hooks/app/useToday';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function StreakDay({
  day,
  isActive,
  isToday,
}: {
  day: string;
  isActive: boolean;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const date = parseISO(day);
  const weekday = isToday ? t('learn.streak.today') : format(date, 'EEEE');
  const inactiveClassName = isToday ? 'border-2 border-dashed border-accent-text' : 'bg-surface-muted';
  return (
    <View
      accessible
      aria-label={t(isActive ? 'learn.streak.activeDay' : 'learn.streak.inactiveDay', { weekday })}
      className="flex-1 items-center gap-1.5"
    >
      <Text variant="captionStrong" color={isToday ? 'text' : 'textMuted'} maxScale={MAX_BAR_TEXT_SCALE}>
        {format(date, 'EEEEE')}
      </Text>
      <View
        className={`size-8 items-center justify-center rounded-full ${isActive ? 'bg-accent' : inactiveClassName}`}
      >
        {isActive && <Icon icon={Flame} color="onAccent" size={18} />}
      </View>
    </View>
  );
}

export function StreakSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const today = useToday();
  const streakCount = getCurrentStreak(user, today);
  const days = DAY_OFFSETS.map((offset) => shiftDay(today, offset));
  const pendingAdvice = streakCount > 0 ? 'extend' : 'begin';
  return (
    <Sheet title={t('learn.streak.title')} onClose={onClose}>
      <View className="items-center gap-1">
        <View className="mb-1 size-20 items-center justify-center rounded-full border border-accent-border bg-accent-muted">
          <Icon icon={Flame} color="accentText" fill={streakCount > 0 ? 'accent' : undefined} size={44} />
        </View>
        <Text variant="display" maxScale={1.4}>
          {t('learn.streak.days', { count: streakCount })}
        </Text>
        <Text color="textMuted" className="text-center">
          {t(`learn.streak.advice.${user.activeDates.includes(today) ? 'done' : pendingAdvice}`)}
        </Text>
      </View>
      <Card className="flex-row px-2 py-4">
        {days.map((day) => (
          <StreakDay key={day} day={day} isActive={user.activeDates.includes(day)} isToday={day === today} />
        ))}
      </Card>
      <ListGroup>
        <ListRow
          icon={Trophy}
          title={t('learn.streak.longest')}
          value={t('learn.streak.days', { count: getLongestStreak(user) })}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('learn.streak.total')}
          value={String(user.activeDates.length)}
        />
      </ListGroup>
    </Sheet>
  );
}
