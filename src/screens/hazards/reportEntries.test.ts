import { mergeReportEntries } from './reportEntries';

it('lists the draft, then queued reports newest first, then sent ones', () => {
  const operations = [{ entityId: 'older' }, { entityId: 'newer' }];
  const entries = mergeReportEntries({}, operations, [{ id: 'sent' }]);
  expect(entries.map(({ id }) => id)).toEqual(['hazardReport', 'newer', 'older', 'sent']);
});

it('lists a report once when the server has it and its operation is still queued', () => {
  const entries = mergeReportEntries(undefined, [{ entityId: 'same' }], [{ id: 'same' }]);
  expect(entries.map(({ kind }) => kind)).toEqual(['sent']);
});

it('lists queued reports before the server answers', () => {
  expect(mergeReportEntries(undefined, [{ entityId: 'queued' }], undefined)).toHaveLength(1);
});

it('is not an empty list before the server answers', () => {
  expect(mergeReportEntries(undefined, [], undefined)).toBeUndefined();
});
