import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

function ToastBody({ message = '', isError }: { message?: string; isError: boolean }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View className="mx-5 flex-row items-center gap-3 self-stretch rounded-2xl border border-border-strong bg-surface px-4 py-3">
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <Text variant="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The initial type. The library's component for it is a nameless button that stays mounted off screen.
  success: () => null,
  notice: ({ text1 }) => <ToastBody message={text1} isError={false} />,
  error: ({ text1 }) => <ToastBody message={text1} isError />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
