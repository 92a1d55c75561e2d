import { defineMessages } from '../defineMessages';

export default defineMessages({
  en: {
    greetings: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
      night: 'Hello',
    },
    shortcuts: {
      Recorder: 'Record ride',
      ReportHazard: 'Report hazard',
      MyStable: 'My Stable',
      Businesses: 'Services',
    },
    care: {
      title: 'Care coming up',
      action: 'My Stable',
      emptyTitle: 'No care is due',
      emptyMessage: 'Record shoeing or a vaccination in My Stable to get reminders.',
    },
    events: {
      title: 'Upcoming events',
      action: 'All events',
      emptyMessage: 'Competitions, shows and workshops appear here.',
    },
    articles: 'From the magazine',
    search: {
      title: 'Search',
      placeholder: 'Search routes, riders, services, ads',
      fieldLabel: 'Search Dahara',
      domains: { routes: 'Routes', riders: 'Riders', businesses: 'Services', ads: 'Ads' },
      startTitle: 'What are you looking for?',
      startMessage: 'A trail, a friend, a farrier or a saddle: one search finds them all.',
      emptyTitle: 'Nothing found',
      emptyMessage: 'Check the spelling, or try fewer words.',
      searchAll: 'Search everything',
    },
  },
  he: {
    greetings: {
      morning: 'בוקר טוב',
      afternoon: 'צהריים טובים',
      evening: 'ערב טוב',
      night: 'לילה טוב',
    },
    shortcuts: {
      Recorder: 'הקלטת רכיבה',
      ReportHazard: 'דיווח מפגע',
      MyStable: 'האורווה שלי',
      Businesses: 'שירותים',
    },
    care: {
      title: 'טיפולים קרובים',
      action: 'לאורווה',
      emptyTitle: 'אין טיפולים קרובים',
      emptyMessage: 'רושמים פרזול או חיסון באורווה, ומקבלים תזכורת בזמן.',
    },
    events: {
      title: 'אירועים קרובים',
      action: 'לכל האירועים',
      emptyMessage: 'תחרויות, תצוגות וסדנאות יופיעו כאן.',
    },
    articles: 'מהמגזין',
    search: {
      title: 'חיפוש',
      placeholder: 'חיפוש מסלול, רוכב, שירות או מודעה',
      fieldLabel: 'חיפוש בדהרה',
      domains: { routes: 'מסלולים', riders: 'רוכבים', businesses: 'שירותים', ads: 'מודעות' },
      startTitle: 'מה מחפשים?',
      startMessage: 'שביל, חברים, מפרזל או אוכף: הכול בחיפוש אחד.',
      emptyTitle: 'לא נמצאו תוצאות',
      emptyMessage: 'כדאי לבדוק את האיות או לנסות פחות מילים.',
      searchAll: 'חיפוש בכל התחומים',
    },
  },
});
