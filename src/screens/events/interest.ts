import type { EventSummary } from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';

type InterestOperation = Pick<Operation<'setEventInterest'>, 'args' | 'error'>;

/** Applies the latest unsent choice. The count moves only if the server holds the opposite. */
export function applyInterest<
  Event extends Pick<EventSummary, 'id' | 'isInterested'> & { interestedCount?: number },
>(event: Event, operations: readonly InterestOperation[]): Event {
  const latest = operations.filter(({ args, error }) => args.eventId === event.id && !error).at(-1);
  const isInterested = latest?.args.eventInterestUpdate.isInterested ?? event.isInterested;
  if (isInterested === event.isInterested) return event;
  const { interestedCount } = event;
  if (interestedCount === undefined) return { ...event, isInterested };
  return { ...event, isInterested, interestedCount: interestedCount + (isInterested ? 1 : -1) };
}
