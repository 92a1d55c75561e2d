import { createStyledText, getPlainText, PLAIN_STYLE } from './styledText';
import type { Selection, StyledText, TextStyle } from './styledText';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Shrinks `selection` to exclude whitespace, or grows a caret to the word around it. */
function getTargetRange(styledText: StyledText, selection: Selection): Selection {
  const text = getPlainText(styledText);
  let { start, end } = selection;
  if (start === end) {
    start = text.slice(0, start).search(/[\p{L}\p{M}\p{N}]*$/u);
    end += text.slice(end).search(/[^\p{L}\p{M}\p{N}]|$/u);
  }
  const selectedText = text.slice(start, end).trim();
  start = text.indexOf(selectedText, start);
  return { start, end: start + selectedText.length };
}

function setStyle(styledText: StyledText, { start, end }: Selection, style: Partial<TextStyle>) {
  return styledText.map((character, index) =>
    start <= index && index < end ? { ...character, ...style } : character,
  );
}

/** Returns null if `selection` has no word. */
export function toggleBold(styledText: StyledText, selection: Selection): StyledText | null {
  const range = getTargetRange(styledText, selection);
  const wordCharacters = styledText
    .slice(range.start, range.end)
    .filter(({ text }) => WORD_CHARACTER_PATTERN.test(text));
  if (wordCharacters.length === 0) return null;
  return setStyle(styledText, range, { isBold: !wordCharacters.every(({ isBold }) => isBold) });
}

/** Links the selection to `url`; with nothing selected, inserts `url` as its own label. */
export function insertLink(styledText: StyledText, selection: Selection, url: string): StyledText {
  const { start, end } = getTargetRange(styledText, selection);
  if (start < end) return setStyle(styledText, { start, end }, { url });
  const label = createStyledText(url, { ...PLAIN_STYLE, url });
  return [...styledText.slice(0, start), ...label, ...styledText.slice(start)];
}

/** Keeps the label as text. */
export function removeLink(styledText: StyledText, range: Selection): StyledText {
  return setStyle(styledText, range, { url: null });
}

/** Returns a web address with its scheme, or null if `text` is not one. */
export function parseLink(text: string): string | null {
  const address = /^(https?:\/\/)?([^\s/:.]+\.[^\s]+)$/i.exec(text.trim());
  return address && `${address[1] ?? 'https://'}${address[2]}`;
}
