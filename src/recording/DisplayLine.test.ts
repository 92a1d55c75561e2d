import { DisplayLine } from './DisplayLine';

function createLine(pointCount) {
  const line = new DisplayLine();
  for (let index = 0; index < pointCount; index++) line.addPoint([index, 0]);
  return line;
}

it('holds at most 2,032 points of a ride of 30,000', () => {
  const { history, tail } = createLine(30_000);
  expect(history.flat().length + tail.length).toBeLessThanOrEqual(2032);
});

it('runs from the first point to the last without a gap', () => {
  const { history, tail } = createLine(30_000);
  expect([history.length, history[0][0], tail.at(-1)]).toEqual([1, [0, 0], [29_999, 0]]);
  expect(history[0].at(-1)).toBe(tail[0]);
});

it('keeps the identity of the history when a point joins the tail', () => {
  const line = createLine(100);
  const { history } = line;
  line.addPoint([100, 0]);
  expect(line.history).toBe(history);
});

it('R1: starts a separate line after a segment ends', () => {
  const line = createLine(2);
  line.endSegment();
  line.addPoint([9, 0]);
  expect([line.history.flat().length, line.tail]).toEqual([2, [[9, 0]]]);
});
