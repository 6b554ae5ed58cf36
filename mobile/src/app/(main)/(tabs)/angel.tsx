import type { Topic } from '@ambo/core/angel/message';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AngelHeader } from '@/components/angel/AngelHeader';
import { ConsentSheet } from '@/components/angel/ConsentSheet';
import { Disclaimer } from '@/components/angel/Disclaimer';
import { Greeting } from '@/components/angel/Greeting';
import { QuestionComposer } from '@/components/angel/QuestionComposer';
import { TurnList } from '@/components/angel/TurnList';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useAskAngel } from '@/hooks/angel/useAskAngel';
import { useConversation } from '@/hooks/angel/useConversation';
import { useRemainingMessages } from '@/hooks/angel/useRemainingMessages';
import { useIsOnline } from '@/hooks/app/useIsOnline';

export default function AngelScreen(): ReactNode {
  const isOnline = useIsOnline();
  const remainingCount = useRemainingMessages();
  const { turns, isLoaded, error, retry, loadOlder } = useConversation();
  const { ask, consentRequest } = useAskAngel();
  const isAtLimit = remainingCount === 0;

  function askNewQuestion(text: string, topic: Topic | null = null, onSent?: () => void): void {
    ask({ id: randomUUID(), text, topic }, onSent);
  }

  function renderConversation(): ReactNode {
    if (turns.length > 0) return <TurnList turns={turns} onRetry={ask} onLoadOlder={loadOlder} />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoaded || !isOnline) return <Greeting canAsk={isOnline && !isAtLimit} onAsk={askNewQuestion} />;
    return (
      <Skeleton>
        <SkeletonBlock className="h-11 w-3/5 self-end rounded-card" />
        <SkeletonBlock className="mr-5 h-40 rounded-card" />
      </Skeleton>
    );
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <AngelHeader remainingCount={remainingCount} hasMessages={turns.length > 0} />
        <Disclaimer />
        <View className="flex-1 overflow-hidden">{renderConversation()}</View>
        <QuestionComposer isAtLimit={isAtLimit} onAsk={askNewQuestion} />
      </KeyboardAvoidingView>
      {consentRequest && <ConsentSheet onAccept={consentRequest.accept} onClose={consentRequest.decline} />}
    </Screen>
  );
}
