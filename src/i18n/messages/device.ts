import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: {
    notificationChannels: { care: 'Care reminders', ride: 'Ride alerts' },
    invalidLink: 'This link is incomplete or out of date.',
  },
  he: {
    notificationChannels: { care: 'תזכורות טיפול', ride: 'התראות בזמן רכיבה' },
    invalidLink: 'הקישור חלקי או שאינו עדכני.',
  },
});
