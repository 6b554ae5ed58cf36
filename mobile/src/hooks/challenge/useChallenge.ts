import type { Answers } from '@ambo/core/learn/grading';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type ChallengeRun,
  challengeRuns,
  downloadChallenge,
  finishChallenge,
  saveChallengeAnswers,
} from '@/services/challenge/challengeRun';
import { useUser } from '../account/useUser';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

export type { ChallengeRun } from '@/services/challenge/challengeRun';

interface Challenge {
  /** Its data is `null` until the challenge has been opened on this phone. */
  runQuery: UseQueryResult<ChallengeRun | null>;
  /** Set once the challenge is finished, on any phone. */
  score: number | undefined;
}

export function useChallenge(day: string): Challenge {
  const { cache } = useSession();
  const { challengeScoreByDay } = useUser();
  const runQuery = useLocalQuery({
    queryKey: ['challengeRun', day],
    queryFn: () => cache.get(challengeRuns, day),
    sources: [challengeRuns.path],
  });
  return { runQuery, score: challengeScoreByDay[runQuery.data?.challengeDay ?? day] };
}

export function useChallengeDownload(day: string): UseQueryResult<ChallengeRun> {
  const session = useSession();
  return useQuery({
    queryKey: ['challengeDownload', day],
    queryFn: () => downloadChallenge(session, day),
    staleTime: Infinity,
    gcTime: 0,
  });
}

interface ChallengeActions {
  saveAnswers: (answers: Answers) => void;
  finish: (answers: Answers) => void;
}

export function useChallengeActions(run: ChallengeRun): ChallengeActions {
  const session = useSession();
  const save = useMutation({ mutationFn: (answers: Answers) => saveChallengeAnswers(session, run, answers) });
  const finish = useMutation({ mutationFn: (answers: Answers) => finishChallenge(session, run, answers) });
  return { saveAnswers: save.mutate, finish: finish.mutate };
}
