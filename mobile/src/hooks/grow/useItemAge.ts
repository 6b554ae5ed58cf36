import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** Text such as "2 hours ago", which stays current while it is shown. */
export function useItemAge(publishedAt: number): string {
  const { t } = useTranslation();
  return useSyncExternalStore(subscribeToMinutes, () => {
    const now = Date.now();
    if (now - publishedAt < millisecondsInMinute) return t('grow.justNow');
    return formatDistanceStrict(publishedAt, now, { addSuffix: true, roundingMethod: 'floor' });
  });
}
