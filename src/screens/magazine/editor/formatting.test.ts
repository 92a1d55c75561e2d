import { insertLink, parseLink, toggleBold } from './formatting';

it.each([
  ['a selection, without its spaces', 'א בג ד', 1, 5, 'א **בג** ד'],
  ['the word at the caret', 'בוץ רב.', 5, 5, 'בוץ **רב**.'],
  ['each selected line', 'א\nב', 0, 3, '**א**\n**ב**'],
])('makes %s bold', (_, text, start, end, expected) => {
  expect(toggleBold(text, { start, end })).toBe(expected);
});

it.each([
  [4, 6],
  [2, 8],
])('removes bold from the selection %i to %i', (start, end) => {
  expect(toggleBold('א **בג** ד', { start, end })).toBe('א בג ד');
});

it('escapes brackets in a link', () => {
  expect(insertLink('a [1]', { start: 2, end: 5 }, 'https://example.com/(x)')).toBe(
    'a [\\[1\\]](https://example.com/\\(x\\))',
  );
});

it.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['http://example.com', 'http://example.com'],
  ['javascript:alert(window.name)', null],
  ['two words', null],
])('parses the link %j', (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});
