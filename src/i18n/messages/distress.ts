import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: {
    button: {
      text: 'SOS',
      label: 'Distress call',
      hint: 'Starts a 5-second countdown, then opens the dialer',
      holding: 'Keep holding…',
      explaining: 'Hold for 2 seconds to call for help',
    },
  },
  he: {
    button: {
      text: 'SOS',
      label: 'קריאת מצוקה',
      hint: 'ספירה לאחור של 5 שניות, ואחריה נפתח החייגן',
      holding: 'להמשיך ללחוץ…',
      explaining: 'להזעקת עזרה יש ללחוץ 2 שניות ברצף',
    },
  },
});
