import { applyInterest } from './interest';

function createOperation(isInterested, error = null) {
  return { args: { eventId: 'e', eventInterestUpdate: { isInterested } }, error };
}

const EVENT = { id: 'e', isInterested: false, interestedCount: 4 };

it('applies only the latest unsent choice', () => {
  expect(applyInterest(EVENT, [createOperation(true), createOperation(false)])).toEqual(EVENT);
});

it('does not count a choice that the server already holds', () => {
  const event = { ...EVENT, isInterested: true };
  expect(applyInterest(event, [createOperation(true)]).interestedCount).toBe(4);
});

it('ignores a refused choice', () => {
  expect(applyInterest(EVENT, [createOperation(true, { status: 404 })])).toEqual(EVENT);
});
