import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { EventDetail } from '../../../api/generated/endpoints';
import { zEventCreate, zEventType, zRegion } from '../../../api/generated/schemas/zod.gen';
import { locationSchema } from '../../../components/form/LocationField';
import { i18n } from '../../../i18n';
import { formatDate, fromIsraelTime, toIsraelDate } from '../../../utils/dates';

// The server's `MAX_EVENT_DURATION`, which OpenAPI cannot express.
const MAX_DURATION_DAYS = 31;
const DAY_MS = 24 * 60 * 60 * 1000;

const descriptionSchema = zEventCreate.shape.description.unwrap().unwrap();
export const MAX_DESCRIPTION_LENGTH = descriptionSchema.maxLength;

export const eventSchema = zEventCreate
  .pick({ id: true, title: true, venue: true, isPublished: true })
  .extend({
    type: zEventType.nullable().pipe(zEventType),
    region: zRegion.nullable().pipe(zRegion),
    description: descriptionSchema,
    location: locationSchema,
    imageUrls: z.array(z.string()),
    startDate: z.string().min(1),
    startTime: z.string().min(1),
    /** Null for an event of one day. */
    endDate: z.string().nullable(),
    endTime: z.string().min(1),
  })
  .transform((values, context) => {
    const { startDate, startTime, endDate, endTime, location, imageUrls, ...fields } = values;
    const start = fromIsraelTime(startDate, startTime);
    const end = fromIsraelTime(endDate ?? startDate, endTime);
    const durationDays = (end.getTime() - start.getTime()) / DAY_MS;
    if (durationDays <= 0) {
      const path = [endDate && endDate < startDate ? 'endDate' : 'endTime'];
      context.addIssue({ code: 'custom', path, message: i18n.t('events.editor.endsTooEarly') });
    }
    if (durationDays > MAX_DURATION_DAYS) {
      const message = i18n.t('events.editor.tooLong', { maximum: MAX_DURATION_DAYS });
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    }
    return {
      ...fields,
      ...location,
      imageUrl: imageUrls[0] ?? null,
      startsAt: start.toISOString(),
      endsAt: end.toISOString(),
    };
  });

type EventValues = z.input<typeof eventSchema>;

export function createEventValues(): EventValues {
  return {
    id: createUuid(),
    title: '',
    type: null,
    region: null,
    venue: '',
    description: '',
    location: null,
    imageUrls: [],
    startDate: '',
    startTime: '09:00',
    endDate: null,
    endTime: '14:00',
    isPublished: false,
  };
}

export function toEventValues(event: EventDetail): EventValues {
  const { id, title, type, region, venue, description, lat, lng } = event;
  const startDate = toIsraelDate(event.startsAt);
  const endDate = toIsraelDate(event.endsAt);
  return {
    ...{ id, title, type, region, venue, description, startDate },
    location: { lat, lng },
    imageUrls: event.imageUrl ? [event.imageUrl] : [],
    startTime: formatDate(event.startsAt, 'time'),
    endDate: endDate === startDate ? null : endDate,
    endTime: formatDate(event.endsAt, 'time'),
    isPublished: event.publishedAt !== null,
  };
}
