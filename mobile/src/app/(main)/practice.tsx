import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { PracticeRound } from '@/components/challenge/PracticeRound';
import { useTier } from '@/hooks/account/useUser';

export default function PracticeScreen(): ReactNode {
  const [roundIndex, setRoundIndex] = useState(0);
  if (useTier() !== 'plus') return <Redirect href="/paywall?reason=practice" />;
  return (
    <PracticeRound key={roundIndex} roundIndex={roundIndex} onRepeat={() => setRoundIndex(roundIndex + 1)} />
  );
}
