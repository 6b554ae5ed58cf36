import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineEntry } from '@/services/chat/timeline';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DELIVERY_ICONS = { queued: Clock, sent: Check, failed: CircleAlert };

interface DeliveryLabelProps {
  createdAt: number;
  delivery: TimelineEntry['delivery'];
  /** In an own bubble, the only kind that shows a check mark. */
  isOnDark: boolean;
}

/** The time of a sent message, or the state of one that is not sent yet. */
export function DeliveryLabel({ createdAt, delivery, isOnDark }: DeliveryLabelProps): ReactNode {
  const { t } = useTranslation();
  const isSent = delivery === 'sent';
  const color = isOnDark ? 'onDarkMuted' : isSent ? 'textMuted' : 'danger';
  const time = format(createdAt, 'h:mm aaa');
  return (
    <View className="ml-auto flex-row items-center gap-1 pb-0.5">
      <Text
        aria-label={isSent && isOnDark ? t('chat.delivery.sent', { time }) : undefined}
        variant="small"
        color={color}
      >
        {isSent ? time : t(`chat.delivery.${delivery}`)}
      </Text>
      {(isOnDark || !isSent) && <Icon icon={DELIVERY_ICONS[delivery]} color={color} size={13} />}
    </View>
  );
}
