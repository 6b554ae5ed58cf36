import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenWhenReady } from '@/hooks/app/usePendingRoute';
import { useReceivedPush } from '@/hooks/push/useReceivedPush';

/** A push that arrives while the app is open. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const openWhenReady = useOpenWhenReady();
  const { receivedPush, dismiss } = useReceivedPush();
  const label = receivedPush ? `${receivedPush.title}, ${receivedPush.body}` : undefined;

  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  if (!receivedPush) return null;
  return (
    <Entrance style={{ position: 'absolute', top: top + 8, left: 12, right: 12 }}>
      <View className="flex-row items-center rounded-2xl border border-border-strong bg-surface">
        <Touchable
          aria-label={label}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3"
          onPress={() => {
            dismiss();
            openWhenReady(receivedPush.route);
          }}
        >
          <IconTile icon={Bell} tone="accent" />
          <View className="flex-1">
            <Text variant="secondaryStrong" numberOfLines={1}>
              {receivedPush.title}
            </Text>
            <Text variant="secondary" color="textMuted" numberOfLines={2}>
              {receivedPush.body}
            </Text>
          </View>
        </Touchable>
        <IconButton icon={X} size={20} color="textMuted" label={t('push.dismiss')} onPress={dismiss} />
      </View>
    </Entrance>
  );
}
