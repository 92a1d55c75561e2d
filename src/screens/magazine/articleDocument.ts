import { colors, fonts, radii, spacing } from '../../theme';

export const BODY_FONT_SIZE = 17;

// A web view cannot load the app's bundled fonts on Android, so the API serves the same files.
function declareFont(name: string, weight: number): string {
  return `@font-face { font-family: Heebo; font-weight: ${weight}; font-display: swap;
    src: local('${name}'), url('/fonts/${name}.ttf'); }`;
}

const STYLE_SHEET = `
  ${declareFont(fonts.medium, 400)}
  ${declareFont(fonts.extraBold, 700)}
  body { margin: 0; font-family: Heebo, system-ui, sans-serif; line-height: 1.65;
    color: ${colors.body}; overflow-wrap: anywhere; }
  article > * { margin: 0 0 ${spacing.gutter}px; }
  article > :last-child { margin-bottom: 0; }
  h2, strong, blockquote { color: ${colors.heading}; }
  h2 { padding-top: ${spacing.sm}px; margin-bottom: ${spacing.sm}px; font-size: 1.2em; line-height: 1.35; }
  a { color: ${colors.accentText}; }
  ul { padding-inline-start: 1.2em; }
  li { margin-bottom: ${spacing.xs}px; }
  li::marker { color: ${colors.accentText}; }
  blockquote { padding: ${spacing.md}px ${spacing.gutter}px; font-weight: bold;
    border-inline-start: 4px solid ${colors.accent}; background: ${colors.accentTint}; }
  img { display: block; width: 100%; border-radius: ${radii.card}px; }
  figcaption { padding-top: ${spacing.sm}px; font-size: 0.8em; color: ${colors.secondary}; }
`;

/** Wraps the server's sanitised `bodyHtml`. Its direction follows its text, not the app's. */
export function buildArticleDocument(bodyHtml: string, fontScale: number): string {
  const fontSize = `body { font-size: ${BODY_FONT_SIZE * fontScale}px; }`;
  return `<style>${STYLE_SHEET}${fontSize}</style><article dir="auto">${bodyHtml}</article>`;
}

export function getPlayerUrl(videoId: string): string {
  return `https://www.youtube-nocookie.com/embed/${encodeURIComponent(videoId)}?autoplay=1&playsinline=1`;
}
