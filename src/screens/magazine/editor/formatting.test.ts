import { insertLink, parseLink, toggleBold } from './formatting';
import { parseMarkup, serializeMarkup } from './markup';

it.each([
  ['a selection, without its spaces', 'א בג ד', 1, 5, 'א **בג** ד'],
  ['the word at the caret', 'בוץ רב.', 5, 5, 'בוץ **רב**.'],
  ['each selected line', 'א\nב', 0, 3, '**א**\n**ב**'],
])('makes %s bold', (_, text, start, end, expected) => {
  expect(serializeMarkup(toggleBold(parseMarkup(text), { start, end }))).toBe(expected);
});

it.each([
  [2, 4],
  [1, 5],
  [3, 3],
])('removes bold from the selection %i to %i', (start, end) => {
  expect(serializeMarkup(toggleBold(parseMarkup('א **בג** ד'), { start, end }))).toBe('א בג ד');
});

it('makes nothing bold where there is no word', () => {
  expect(toggleBold(parseMarkup('א - ב'), { start: 1, end: 4 })).toBeNull();
});

it('inserts the address as the label where there is no word', () => {
  const linkedText = insertLink(parseMarkup('a '), { start: 2, end: 2 }, 'https://x.org');
  expect(serializeMarkup(linkedText)).toBe('a [https://x.org](https://x.org)');
});

it('escapes brackets in a link', () => {
  const linkedText = insertLink(
    parseMarkup('a [1]'),
    { start: 2, end: 5 },
    'https://example.com/(x)',
  );
  expect(serializeMarkup(linkedText)).toBe('a [\\[1\\]](https://example.com/\\(x\\))');
});

it.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['http://example.com', 'http://example.com'],
  ['javascript:alert(window.name)', null],
  ['two words', null],
])('parses the link %j', (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});
