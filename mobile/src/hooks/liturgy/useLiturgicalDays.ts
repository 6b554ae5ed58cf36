import type { LiturgicalDay } from '@ambo/core/liturgy/liturgicalDay';
import { useQuery } from '@tanstack/react-query';
import {
  downloadLiturgicalDays,
  liturgicalDays,
  readLiturgicalDays,
} from '@/services/liturgy/liturgicalDays';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

const MIN_CACHED_DAY_COUNT = 28;

/** The cached days from `today` on. More are fetched once fewer than four weeks remain. */
export function useLiturgicalDays(today: string): LiturgicalDay[] {
  const session = useSession();
  const { data: days } = useLocalQuery({
    queryKey: ['liturgicalDays', today],
    queryFn: () => readLiturgicalDays(session, today),
    sources: [liturgicalDays.path],
  });
  useQuery({
    queryKey: ['liturgicalDaysDownload', today],
    queryFn: () => downloadLiturgicalDays(session),
    enabled: days !== undefined && days.length < MIN_CACHED_DAY_COUNT,
  });
  return days ?? [];
}
