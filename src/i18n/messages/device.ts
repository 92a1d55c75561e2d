import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: { notificationChannels: { care: 'Care reminders', ride: 'Ride alerts' } },
  he: { notificationChannels: { care: 'תזכורות טיפול', ride: 'התראות בזמן רכיבה' } },
});
