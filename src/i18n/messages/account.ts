import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: {
    dataTitle: 'Your data',
    export: {
      title: 'Export my data',
      hint: 'Rides, horses and messages in one file',
      preparing: 'Preparing the file…',
    },
    deletion: {
      title: 'Delete account',
      hint: 'What is deleted and what stays',
      warningTitle: 'This cannot be undone',
      warningMessage: 'The account is deleted at once. Signing in again starts a new, empty one.',
      suspendedMessage:
        'The account is deleted at once. The editors’ log keeps your name and their decisions. For a year, a new account with the same e-mail or phone number starts suspended.',
      deletedTitle: 'What is deleted',
      deleted: {
        profile: 'Your profile, phone, e-mail and friendships',
        stable: 'Your horses and their care records',
        rides: 'All your rides, routes that are not public, and their photos',
        listings: 'Your ads and business listings',
        safety: 'Emergency contacts, distress calls, the live link and the overdue alert',
        phone: 'Everything saved on this phone, including changes not sent yet',
      },
      keptTitle: 'What stays, without your name',
      kept: {
        routes: 'Public routes and their photos',
        messages: 'Messages and photos that you sent. Upcoming rides you proposed are cancelled.',
        reports: 'Hazard reports, which keep warning other riders',
        groups: 'Groups. One that only you manage passes to its longest-standing member.',
      },
      beforeTitle: 'Before you go',
      action: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmMessage: 'Your rides, horses and ads will be deleted, and cannot be restored.',
      confirmAction: 'Delete for good',
      done: 'Your account was deleted',
    },
    about: {
      title: 'About Dahara',
      hint: 'Terms, privacy and credits',
      version: 'Version {{version}}',
      creditsTitle: 'Data and licences',
      credits: {
        trails: { title: 'Trails', source: '© OpenStreetMap contributors (ODbL)' },
        maps: { title: 'Maps', source: '© Mapbox, © OpenStreetMap' },
        boundaries: { title: 'Municipal boundaries', source: 'Ministry of the Interior' },
        reserves: {
          title: 'Nature reserves and national parks',
          source: 'Israel Nature and Parks Authority',
        },
        localities: { title: 'Localities', source: 'Central Bureau of Statistics (adapted)' },
        elevation: {
          title: 'Elevation',
          source: 'Mapzen Terrain Tiles, U.S. Geological Survey and NOAA',
        },
        font: {
          title: 'Heebo typeface',
          source: '© The Heebo Project Authors (SIL Open Font License 1.1)',
        },
        icons: {
          title: 'Icons',
          source: 'Ionicons (MIT)\nMaterial Design Icons by Pictogrammers (Apache\u00a02.0)',
        },
      },
    },
    errors: {
      overdue_alert_active:
        'Your emergency contacts are waiting for an all-clear. End the ride, then try again in a minute.',
      too_many_trips:
        'Your account has reached its limit of rides. This one stays on the phone: delete an old ride, then send it again.',
      too_many_routes: 'Your account has reached its limit of routes. Delete one to add another.',
      too_many_ads: 'Your account has reached its limit of ads. Delete an old one to add another.',
      too_many_groups:
        'You have created as many groups as an account can. Delete one to add another.',
      too_many_businesses:
        'Your account has reached its limit of businesses. Delete one to add another.',
    },
  },
  he: {
    dataTitle: 'המידע שלך',
    export: {
      title: 'ייצוא המידע שלי',
      hint: 'רכיבות, סוסים והודעות בקובץ אחד',
      preparing: 'מכינים את הקובץ…',
    },
    deletion: {
      title: 'מחיקת החשבון',
      hint: 'מה נמחק ומה נשאר',
      warningTitle: 'אי אפשר לבטל את המחיקה',
      warningMessage: 'החשבון נמחק מיד. כניסה נוספת תפתח חשבון חדש וריק.',
      suspendedMessage:
        'החשבון נמחק מיד. ביומן של צוות המערכת יישארו שמך וההחלטות שהתקבלו. במשך שנה, חשבון חדש עם אותה כתובת דוא״ל או אותו מספר טלפון ייפתח בהשעיה.',
      deletedTitle: 'מה נמחק',
      deleted: {
        profile: 'הפרופיל, הטלפון, הדוא״ל ורשימת החברים',
        stable: 'הסוסים ויומן הטיפולים שלהם',
        rides: 'כל הרכיבות, מסלולים שאינם ציבוריים והתמונות שלהם',
        listings: 'המודעות וכרטיסי העסק שלך',
        safety: 'אנשי הקשר לחירום, קריאות המצוקה, הקישור החי והתראת האיחור',
        phone: 'כל מה שנשמר בטלפון הזה, כולל שינויים שטרם נשלחו',
      },
      keptTitle: 'מה נשאר, בלי שמך',
      kept: {
        routes: 'מסלולים ציבוריים והתמונות שלהם',
        messages: 'הודעות ותמונות ששלחת. רכיבות עתידיות שהצעת יבוטלו.',
        reports: 'דיווחים על מפגעים, שימשיכו להזהיר רוכבים אחרים',
        groups: 'קבוצות. קבוצה בניהולך בלבד תעבור לבעלי הוותק הרב ביותר בה.',
      },
      beforeTitle: 'רגע לפני',
      action: 'מחיקת החשבון שלי',
      confirmTitle: 'למחוק את החשבון?',
      confirmMessage: 'הרכיבות, הסוסים והמודעות שלך יימחקו, ולא יהיה אפשר לשחזר אותם.',
      confirmAction: 'מחיקה לצמיתות',
      done: 'החשבון נמחק',
    },
    about: {
      title: 'על דהרה',
      hint: 'תנאים, פרטיות ורישיונות',
      version: 'גרסה {{version}}',
      creditsTitle: 'מקורות מידע ורישיונות',
      credits: {
        trails: { title: 'שבילים', source: '\u2066© OpenStreetMap contributors (ODbL)\u2069' },
        maps: { title: 'מפות', source: '\u2066© Mapbox, © OpenStreetMap\u2069' },
        boundaries: { title: 'גבולות שיפוט', source: 'משרד הפנים' },
        reserves: { title: 'שמורות טבע וגנים לאומיים', source: 'רשות הטבע והגנים' },
        localities: { title: 'יישובים', source: 'הלשכה המרכזית לסטטיסטיקה (בעיבוד)' },
        elevation: {
          title: 'נתוני גובה',
          source: '\u2066Mapzen Terrain Tiles, U.S. Geological Survey, NOAA\u2069',
        },
        font: {
          title: 'הגופן Heebo',
          source: '\u2066© The Heebo Project Authors\u2069\nSIL Open Font License 1.1',
        },
        icons: {
          title: 'סמלים',
          source:
            '\u2066Ionicons (MIT)\u2069\n\u2066Material Design Icons by Pictogrammers (Apache\u00a02.0)\u2069',
        },
      },
    },
    errors: {
      overdue_alert_active:
        'אנשי הקשר לחירום מחכים להודעה שהכול בסדר. צריך לסיים את הרכיבה ולנסות שוב בעוד דקה.',
      too_many_trips:
        'החשבון הגיע למספר הרכיבות המרבי. הרכיבה הזאת נשארת בטלפון, ואפשר לשלוח אותה שוב אחרי מחיקת רכיבה ישנה.',
      too_many_routes: 'החשבון הגיע למספר המסלולים המרבי. כדי להוסיף מסלול צריך למחוק מסלול אחר.',
      too_many_ads: 'החשבון הגיע למספר המודעות המרבי. כדי להוסיף מודעה צריך למחוק מודעה ישנה.',
      too_many_groups: 'פתחת את מספר הקבוצות המרבי. כדי לפתוח קבוצה נוספת צריך למחוק אחת מהן.',
      too_many_businesses: 'החשבון הגיע למספר העסקים המרבי. כדי להוסיף עסק צריך למחוק עסק אחר.',
    },
  },
});
