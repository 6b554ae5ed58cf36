import { countDaysBetween, formatDay } from '@ambo/core/common/days';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useToday } from '../app/useToday';

/** Returns a function that words a due time, such as "Due tomorrow, 6:00 pm". */
export function useDueLabel(): (dueAt: number) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (dueAt) => {
    const date = format(dueAt, 'EEE, MMM d');
    const time = format(dueAt, 'h:mm aaa');
    if (dueAt <= Date.now()) return t('study.due.past', { date });
    const dayCount = countDaysBetween(today, formatDay(new Date(dueAt)));
    if (dayCount > 1) return t('study.due.later', { date, time });
    return t(dayCount === 1 ? 'study.due.tomorrow' : 'study.due.today', { time });
  };
}
