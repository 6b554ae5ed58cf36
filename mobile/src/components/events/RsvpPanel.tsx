import type { GroupEvent } from '@ambo/core/events/event';
import { rsvpAnswerSchema } from '@ambo/core/events/rsvp';
import { getReminderTime } from '@ambo/core/events/schedule';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/account/useUser';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useNow } from '@/hooks/app/useNow';
import type { RsvpControl } from '@/hooks/events/useRsvp';
import { usePushPermission } from '@/hooks/push/usePushPermission';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DetailLine } from './DetailLine';

/** The answer buttons until the event ends, its counts, and the user's reminder. Empty once cancelled. */
export function RsvpPanel({ event, rsvp }: { event: GroupEvent; rsvp: RsvpControl }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const permission = usePushPermission();
  const { disabledNotificationKinds } = useUser();
  if (event.isCancelled) return null;

  const { yes, maybe } = rsvp.counts;
  const isOpen = event.endsAt > now;
  const countsText = t(maybe > 0 ? 'events.counts.withMaybe' : 'events.counts.going', { yes, maybe });
  // A member who answers after the reminder went out gets none.
  const isReminderAhead = (getReminderTime(event)?.getTime() ?? 0) > now;
  const reminderOffsetMin = rsvp.isAttending && isReminderAhead ? event.reminderOffsetMin : null;
  const isReminderOn = permission === 'granted' && !disabledNotificationKinds.includes('reminders');

  return (
    <View className="gap-2.5">
      {isOpen && (
        <ChoiceRow
          label={t('events.rsvpLabel', { title: event.title })}
          options={rsvpAnswerSchema.options.map((value) => ({ value, label: t(`events.answers.${value}`) }))}
          selectedValue={rsvp.answer}
          onSelect={rsvp.setAnswer}
        />
      )}
      <View className="gap-1">
        <DetailLine icon={Users} text={isOpen ? countsText : t('events.counts.past', { yes })} />
        {reminderOffsetMin && permission && (
          <DetailLine
            icon={isReminderOn ? Bell : BellOff}
            text={t(isReminderOn ? `events.reminder.${reminderOffsetMin}` : 'events.reminder.off')}
          />
        )}
      </View>
      {rsvp.isQueued && !isOnline && <Notice icon={WifiOff} message={t('events.rsvpQueued')} />}
      {rsvp.isRefused && <Notice icon={CircleAlert} tone="danger" message={t('events.rsvpRefused')} />}
    </View>
  );
}
