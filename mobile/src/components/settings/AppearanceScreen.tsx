import type { ReactNode } from 'react';
import { Header } from '../ui/Header';
import { Screen, ScreenBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ReadingPreview } from './ReadingPreview';

interface AppearanceScreenProps {
  title: string;
  hint: string;
  /** The control of the setting. */
  children: ReactNode;
}

export function AppearanceScreen({ title, hint, children }: AppearanceScreenProps): ReactNode {
  return (
    <Screen>
      <Header title={title} />
      <ScreenBody>
        {children}
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
        <ReadingPreview />
      </ScreenBody>
    </Screen>
  );
}
