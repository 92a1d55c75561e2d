/** One UTF-16 code unit, which is also the unit of an input's selection offsets. */
export interface StyledCharacter {
  text: string;
  isBold: boolean;
  url: string | null;
}

export type StyledText = readonly StyledCharacter[];

/** A range of offsets. `end` is exclusive. */
export interface Selection {
  start: number;
  end: number;
}

export type TextStyle = Omit<StyledCharacter, 'text'>;

/** Consecutive characters of one style. */
export interface TextRun extends Selection, StyledCharacter {}

export const PLAIN_STYLE: TextStyle = { isBold: false, url: null };

export function createStyledText(text: string, style: TextStyle): StyledText {
  return text.split('').map((character) => ({ ...style, text: character }));
}

export function getPlainText(styledText: StyledText): string {
  return styledText.map(({ text }) => text).join('');
}

/** With `styleNames`, only a change of those styles starts a new run. */
export function listRuns(
  styledText: StyledText,
  styleNames: readonly (keyof TextStyle)[] = ['isBold', 'url'],
): TextRun[] {
  const runs: TextRun[] = [];
  styledText.forEach((character, index) => {
    const run = runs.at(-1);
    if (run && styleNames.every((name) => run[name] === character[name])) {
      run.text += character.text;
      run.end = index + 1;
    } else {
      runs.push({ ...character, start: index, end: index + 1 });
    }
  });
  return runs;
}

/** The range of `previous` between the prefix and the suffix that it shares with `next`. */
function findChangedRange(previous: string, next: string): Selection {
  const shorterLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < shorterLength && previous[start] === next[start]) start++;
  let suffixLength = 0;
  while (
    start + suffixLength < shorterLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return { start, end: previous.length - suffixLength };
}

/** Inserted text takes a style that surrounds it. Letters that extend a bold word are bold too. */
function getInsertedStyle(
  styledText: StyledText,
  { start, end }: Selection,
  insertedText: string,
): TextStyle {
  const isInsertion = start === end;
  const first = styledText[isInsertion ? start - 1 : start] ?? PLAIN_STYLE;
  const last = styledText[isInsertion ? start : end - 1] ?? PLAIN_STYLE;
  const extendsWord = isInsertion && !/\s/.test(insertedText);
  return {
    isBold: first.isBold && (last.isBold || extendsWord),
    url: first.url === last.url ? first.url : null,
  };
}

/** Carries the styles over to `text`, the input's value after one edit. */
export function applyTextChange(styledText: StyledText, text: string): StyledText {
  const range = findChangedRange(getPlainText(styledText), text);
  const suffix = styledText.slice(range.end);
  const insertedText = text.slice(range.start, text.length - suffix.length);
  return [
    ...styledText.slice(0, range.start),
    ...createStyledText(insertedText, getInsertedStyle(styledText, range, insertedText)),
    ...suffix,
  ];
}
