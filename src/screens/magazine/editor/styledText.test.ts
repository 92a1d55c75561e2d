import { parseMarkup, serializeMarkup } from './markup';
import { applyTextChange } from './styledText';

it.each([
  ['typing before bold text', 'a **bc**', 'xa bc', 'xa **bc**'],
  ['typing at the end of a bold word', '**bc**', 'bcd', '**bcd**'],
  ['a space after a bold word', '**bc**', 'bc ', '**bc** '],
  ['pasting words after a bold word', '**bc**', 'bc d e', '**bc** d e'],
  ['a space within bold text', '**bc**', 'b c', '**b c**'],
  ['a correction of a bold word', 'a **teh** b', 'a the b', 'a **the** b'],
  ['deleting all the bold text', 'a **bc**', 'a ', 'a '],
  ['typing within a link', '[ab](https://x.org)', 'axb', '[axb](https://x.org)'],
  ['typing after a link', '[ab](https://x.org)', 'abx', '[ab](https://x.org)x'],
  ['replacing text of mixed styles', '**a** b', 'xyz', 'xyz'],
  ['repeating the last letter', '**a** b', 'a bb', '**a** bb'],
])('carries the styles through %s', (_, markup, text, expected) => {
  expect(serializeMarkup(applyTextChange(parseMarkup(markup), text))).toBe(expected);
});
