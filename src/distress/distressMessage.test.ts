import { createFix } from '../../dev/fakes/FakeLocationService';
import { buildDistressMessage } from './distressMessage';

afterEach(() => jest.useRealTimers());

it('D1: the Hebrew SMS has the latitude first and the map link on its own line', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00Z') });

  const message = buildDistressMessage(createFix({ lat: 32.73, lng: 34.98, accuracyM: 8 }));

  expect(message.split('\n')).toEqual([
    'מצוקה: דרושה לי עזרה דחופה ברכיבה על סוס.',
    'קו רוחב: 32.73000',
    'קו אורך: 34.98000',
    'דיוק 8 מ׳',
    'המיקום נקלט עכשיו, בשעה 10:00',
    'https://maps.google.com/?q=32.73000,34.98000',
  ]);
});
