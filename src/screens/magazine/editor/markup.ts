// Converts between a block's stored text, a subset of Markdown, and the text that an editor sees.
import { createStyledText, listRuns, PLAIN_STYLE } from './styledText';
import type { StyledText, TextStyle } from './styledText';

const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const BOLD_PATTERN = /\*\*(?=\S)((?:\\.|[^\\])+?)\*\*/;
const LINK_PATTERN = /\[((?:\\.|[^\\[\]])+)\]\(((?:\\.|[^\\()\s])+)\)/;
const TOKEN_PATTERN = new RegExp(
  [ESCAPE_PATTERN, BOLD_PATTERN, LINK_PATTERN, /[\s\S]/].map(({ source }) => source).join('|'),
  'g',
);

// From the first to the last word of a line. Markdown does not always read `**` beside a space or
// punctuation as a delimiter, and the lines of a list are rendered separately.
const WORDS_PATTERN = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?/gu;

export function parseMarkup(markup: string, style: TextStyle = PLAIN_STYLE): StyledText {
  return [...markup.matchAll(TOKEN_PATTERN)].flatMap(([token, escaped, bold, label, url]) => {
    if (bold) return parseMarkup(bold, { ...style, isBold: true });
    if (label && url) {
      return parseMarkup(label, { ...style, url: url.replace(ESCAPE_PATTERN, '$1') });
    }
    return createStyledText(escaped ?? token, style);
  });
}

function serializeBold(styledText: StyledText): string {
  return listRuns(styledText, ['isBold'])
    .map(({ text, isBold }) => {
      const escapedText = text.replace(/[\\*_[\]]/g, '\\$&');
      return isBold ? escapedText.replace(WORDS_PATTERN, '**$&**') : escapedText;
    })
    .join('');
}

export function serializeMarkup(styledText: StyledText): string {
  return listRuns(styledText, ['url'])
    .map(({ start, end, url }) => {
      const markup = serializeBold(styledText.slice(start, end));
      if (!url) return markup;
      const escapedUrl = url.replace(/[\\()]/g, '\\$&');
      return markup.replace(/.+/g, (label) => `[${label}](${escapedUrl})`);
    })
    .join('');
}
