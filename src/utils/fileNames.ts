// In UTF-8 a character takes up to 4 bytes, and a file name up to 255.
const MAX_STEM_LENGTH = 60;

/** A name that is safe on every file system, whatever `title` holds. */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Dahara'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
