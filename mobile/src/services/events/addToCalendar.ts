import type { GroupEvent } from '@ambo/core/events/event';
// Only the legacy API opens the system's dialog without first getting access to a calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the system's new-event dialog, filled in. Only iOS 16 needs a permission for it. */
export async function addToCalendar(event: GroupEvent): Promise<'saved' | 'closed' | 'denied'> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) return 'denied';
  }
  const { action } = await createEventInCalendarAsync({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: event.place,
    notes: event.description,
  });
  // Android does not say whether the user saved the event.
  return action === 'saved' ? 'saved' : 'closed';
}
