import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../system';

/** From this version on, as on Android, the system's form needs no calendar permission. */
const FIRST_IOS_WITHOUT_PERMISSION = 17;

export const calendar: CalendarService = {
  async addEvent({ title, startsAt, endsAt, location, notes }) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      title,
      startDate: startsAt,
      endDate: endsAt,
      location,
      notes,
    });
  },
};
