export interface Selection {
  start: number;
  end: number;
}

const BOLD_MARK = '**';

/** Shrinks `selection` to exclude whitespace, or grows a caret to the word around it. */
function splitText(text: string, selection: Selection) {
  let { start, end } = selection;
  if (start === end) {
    start = text.slice(0, start).search(/[\p{L}\p{M}\p{N}]*$/u);
    end += text.slice(end).search(/[^\p{L}\p{M}\p{N}]|$/u);
  }
  const selected = text.slice(start, end).trim();
  start = text.indexOf(selected, start);
  return { before: text.slice(0, start), selected, after: text.slice(start + selected.length) };
}

export function toggleBold(text: string, selection: Selection): string {
  const { before, selected, after } = splitText(text, selection);
  if (!selected) return text;
  if (selected.includes(BOLD_MARK)) return before + selected.replaceAll(BOLD_MARK, '') + after;
  if (before.endsWith(BOLD_MARK) && after.startsWith(BOLD_MARK)) {
    return before.slice(0, -BOLD_MARK.length) + selected + after.slice(BOLD_MARK.length);
  }
  // Each line gets its own marks, because the lines of a list are rendered separately.
  return before + selected.replace(/\S(.*\S)?/g, `${BOLD_MARK}$&${BOLD_MARK}`) + after;
}

/** Links the selection to `url`; with nothing selected, inserts `url` as its own label. */
export function insertLink(text: string, selection: Selection, url: string): string {
  const { before, selected, after } = splitText(text, selection);
  const label = (selected || url).replace(/[[\]]/g, '\\$&');
  return `${before}[${label}](${url.replace(/[()]/g, '\\$&')})${after}`;
}

/** Returns a web address with its scheme, or null if `text` is not one. */
export function parseLink(text: string): string | null {
  const address = /^(https?:\/\/)?([^\s/:.]+\.[^\s]+)$/i.exec(text.trim());
  return address && `${address[1] ?? 'https://'}${address[2]}`;
}
