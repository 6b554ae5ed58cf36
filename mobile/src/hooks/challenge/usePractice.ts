import type { Answers } from '@ambo/core/learn/grading';
import type { Question } from '@ambo/core/learn/lesson';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadPractice, finishPractice } from '@/services/challenge/practice';
import { useSession } from '../app/useSession';

/** The questions stay the same until `roundIndex` changes. */
export function usePracticeQuestions(roundIndex: number): UseQueryResult<Question[]> {
  const session = useSession();
  return useQuery({
    queryKey: ['practice', roundIndex],
    queryFn: () => downloadPractice(session),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useFinishPractice(): UseMutationResult<void, Error, Answers> {
  const session = useSession();
  return useMutation({ mutationFn: (answers) => finishPractice(session, answers) });
}
