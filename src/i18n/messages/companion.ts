import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: {
    title: 'Ride safety',
    hint: 'Share a live link or set a return time',
    on: 'On',
    off: 'Off',
    endedByStop: 'Stopping the ride turned off its link and alert. You can turn them on again.',
    offline: {
      title: 'No signal',
      message:
        'Starting a link or changing the alert needs a signal. An alert that is on is sent anyway.',
    },
    link: {
      title: 'Live link',
      summary: 'Sharing live',
      off: 'Whoever has the link sees your track and position until the ride ends, with no app.',
      on: 'Whoever has the link sees your position, updated every 30 seconds while you ride.',
      share: 'Share a link',
      shareAgain: 'Share again',
      revoke: 'Stop sharing',
      revoking: 'The link stops working as soon as the server is reached.',
      invitation: 'Follow my ride live on Dahara:',
    },
    alert: {
      title: 'Overdue alert',
      off: '15 minutes after your return time, your emergency contacts get your last position, even if your phone is off.',
      hours_one: '{{count}} h',
      hours_two: '{{count}} h',
      hours_other: '{{count}} h',
      returnTime: 'Return time',
      earlier: '15 minutes earlier',
      later: '15 minutes later',
      arm: 'Turn on the alert',
      disarm: 'Turn off the alert',
      extend30: 'Add 30\u00a0min',
      extend60: 'Add 1\u00a0hour',
      needsContact: 'The alert needs an emergency contact.',
      openContacts: 'Emergency contacts',
      muted: 'Notifications are off, so the phone will not remind you.',
      contacts_one: 'your emergency contact',
      contacts_two: 'your {{count}} emergency contacts',
      contacts_other: 'your {{count}} emergency contacts',
      armed: {
        title: 'Back by {{time}}',
        message: 'Unless the ride ends by {{alertTime}}, we alert {{contacts}}.',
      },
      late: {
        title: 'You were due back at {{time}}',
        message: 'At {{alertTime}} we alert {{contacts}}. Add time or end the ride.',
      },
      raised: {
        title: 'Alert raised at {{alertTime}}',
        message: 'Add time, turn off the alert or end the ride to send your contacts an all-clear.',
      },
      unreachable: {
        title: 'Nobody can be alerted',
        message: 'None of your emergency contacts can be reached now.',
      },
    },
    reminders: {
      riding: {
        title: 'Your return time is {{time}}',
        body: 'Add time or end the ride, or your contacts are alerted at {{alertTime}}.',
      },
      unsentEnd: {
        title: 'The end of your ride is not sent yet',
        body: 'Open Dahara with a signal before {{alertTime}}, or your contacts are alerted.',
      },
    },
    unsentEnd: {
      link: 'Your link shows the last position until there is a signal.',
      raised: 'Your contacts may have been alerted. Tell them that you are fine.',
    },
    operations: { endLiveRide: 'End of a live ride', revokeLiveLink: 'Stop sharing a ride' },
    signOut: {
      warning: 'Your live link and overdue alert will be turned off.',
      title: 'The server was not reached',
      message:
        'If you sign out now, your live link stays open, and an overdue alert that you set is still sent.',
      action: 'Sign out anyway',
    },
    route: {
      remaining: 'km left',
      offRoute: 'You are off the route',
      offRouteMessage: 'The route is the dashed line on the map.',
      hazardAhead: 'Hazard {{distance}} ahead',
    },
    distressLink: 'Live position:',
    errors: {
      no_reachable_contact:
        'No emergency contact can be reached. Add an e-mail address to one, or add another contact.',
      too_many_overdue_alerts: 'Your contacts were alerted three times in the last day.',
      invalid_return_time: 'Choose a return time within the next 24 hours.',
      live_ride_ended: 'The previous live ride has ended. Try again to start a new one.',
    },
  },
  he: {
    title: 'בטיחות ברכיבה',
    hint: 'שיתוף מיקום או קביעת שעת חזרה',
    on: 'פועל',
    off: 'כבוי',
    endedByStop: 'סיום הרכיבה כיבה את הקישור ואת ההתראה. אפשר להפעיל אותם שוב.',
    offline: {
      title: 'אין קליטה',
      message: 'להפעלת השיתוף ולשינוי ההתראה צריך קליטה. התראה שכבר הופעלה תישלח בכל מקרה.',
    },
    link: {
      title: 'שיתוף מיקום',
      summary: 'המיקום משותף',
      off: 'הקישור מציג את המסלול ואת המיקום שלך עד סוף הרכיבה, גם בלי האפליקציה.',
      on: 'המיקום שלך מוצג בקישור, ומתעדכן כל 30 שניות במהלך הרכיבה.',
      share: 'שיתוף קישור',
      shareAgain: 'שליחה נוספת',
      revoke: 'הפסקת שיתוף',
      revoking: 'הקישור יפסיק לפעול ברגע שיהיה חיבור לשרת.',
      invitation: 'אפשר לעקוב אחרי הרכיבה שלי בזמן אמת בדהרה:',
    },
    alert: {
      title: 'התראת איחור',
      off: 'רבע שעה אחרי שעת החזרה, אנשי הקשר לחירום יקבלו את המיקום האחרון שלך, גם אם הטלפון כבוי.',
      hours_one: 'שעה',
      hours_two: 'שעתיים',
      hours_other: '{{count}} שעות',
      returnTime: 'שעת חזרה',
      earlier: 'הקדמה ברבע שעה',
      later: 'דחייה ברבע שעה',
      arm: 'הפעלת ההתראה',
      disarm: 'כיבוי ההתראה',
      extend30: 'עוד חצי\u00a0שעה',
      extend60: 'עוד שעה',
      needsContact: 'להפעלת ההתראה צריך איש קשר לחירום.',
      openContacts: 'אנשי קשר לחירום',
      muted: 'ההתראות בטלפון כבויות, ולכן לא תופיע תזכורת.',
      contacts_one: 'לאיש הקשר שלך',
      contacts_two: 'לשני אנשי הקשר שלך',
      contacts_other: 'ל־{{count}} אנשי הקשר שלך',
      armed: {
        title: 'חזרה עד {{time}}',
        message: 'אם הרכיבה לא תסתיים עד {{alertTime}}, תישלח התראה {{contacts}}.',
      },
      late: {
        title: 'שעת החזרה ({{time}}) עברה',
        message: 'ב־{{alertTime}} תישלח התראה {{contacts}}. אפשר להאריך או לסיים את הרכיבה.',
      },
      raised: {
        title: 'ההתראה יצאה ב־{{alertTime}}',
        message: 'הארכה, כיבוי ההתראה או סיום הרכיבה יודיעו לאנשי הקשר שהכול בסדר.',
      },
      unreachable: {
        title: 'אין למי לשלוח התראה',
        message: 'כרגע אי אפשר להשיג אף אחד מאנשי הקשר לחירום.',
      },
    },
    reminders: {
      riding: {
        title: 'שעת החזרה שלך: {{time}}',
        body: 'בלי הארכה או סיום הרכיבה, אנשי הקשר יקבלו התראה ב־{{alertTime}}.',
      },
      unsentEnd: {
        title: 'סיום הרכיבה עוד לא נשלח',
        body: 'יש לפתוח את דהרה במקום עם קליטה עד {{alertTime}}, אחרת אנשי הקשר יקבלו התראה.',
      },
    },
    unsentEnd: {
      link: 'הקישור יציג את המיקום האחרון עד שתהיה קליטה.',
      raised: 'ייתכן שאנשי הקשר כבר קיבלו התראה. כדאי לעדכן אותם שהכול בסדר.',
    },
    operations: { endLiveRide: 'סיום רכיבה עם שיתוף מיקום', revokeLiveLink: 'הפסקת שיתוף מיקום' },
    signOut: {
      warning: 'שיתוף המיקום והתראת האיחור יופסקו.',
      title: 'אין חיבור לשרת',
      message: 'אם יוצאים עכשיו, הקישור יישאר פתוח, והתראת איחור שהופעלה עדיין תישלח.',
      action: 'יציאה בכל זאת',
    },
    route: {
      remaining: 'ק״מ לסיום',
      offRoute: 'סטית מהמסלול',
      offRouteMessage: 'המסלול מסומן במפה בקו מקווקו.',
      hazardAhead: 'מפגע בעוד {{distance}}',
    },
    distressLink: 'מיקום בזמן אמת:',
    errors: {
      no_reachable_contact:
        'אי אפשר להשיג אף איש קשר לחירום. יש להוסיף כתובת דוא״ל לאחד מהם, או איש קשר נוסף.',
      too_many_overdue_alerts: 'אנשי הקשר כבר קיבלו שלוש התראות ביממה האחרונה.',
      invalid_return_time: 'יש לבחור שעת חזרה ב־24 השעות הקרובות.',
      live_ride_ended: 'השיתוף הקודם הסתיים. ניסיון נוסף יתחיל שיתוף חדש.',
    },
  },
});
