import fc from 'fast-check';

import { parseMarkup, serializeMarkup } from './markup';
import { createStyledText, getPlainText, listRuns, PLAIN_STYLE } from './styledText';

it('parses bold and links into runs without their markup', () => {
  expect(listRuns(parseMarkup('a **b [c](https://x.org/\\(1\\))** d'))).toMatchObject([
    { text: 'a ', isBold: false, url: null },
    { text: 'b ', isBold: true, url: null },
    { text: 'c', isBold: true, url: 'https://x.org/(1)' },
    { text: ' d', isBold: false, url: null },
  ]);
});

it('parses unpaired delimiters as text', () => {
  expect(getPlainText(parseMarkup('2 ** 3 [note] C:\\ride'))).toBe('2 ** 3 [note] C:\\ride');
});

it('escapes markup that was typed', () => {
  expect(serializeMarkup(createStyledText('**a** _b_ [c](d)', PLAIN_STYLE))).toBe(
    '\\*\\*a\\*\\* \\_b\\_ \\[c\\](d)',
  );
});

it('keeps punctuation outside the bold delimiters', () => {
  const styledText = createStyledText('"בוץ".', { isBold: true, url: null });
  expect(serializeMarkup(styledText)).toBe('"**בוץ**".');
});

it('writes a link for each line, because a list renders its lines separately', () => {
  const styledText = createStyledText('a\nb', { isBold: false, url: 'https://x.org' });
  expect(serializeMarkup(styledText)).toBe('[a](https://x.org)\n[b](https://x.org)');
});

it('preserves any text, however it is styled', () => {
  const character = fc.record({
    text: fc.constantFrom(...'aא1 \n*_[]()\\.$'),
    isBold: fc.boolean(),
    url: fc.constantFrom(null, 'https://x.org/(a)*$&'),
  });
  fc.assert(
    fc.property(fc.array(character, { size: 'medium' }), (styledText) => {
      expect(getPlainText(parseMarkup(serializeMarkup(styledText)))).toBe(getPlainText(styledText));
    }),
  );
});
