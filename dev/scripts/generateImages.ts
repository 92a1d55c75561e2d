// Draws the map markers, and the iOS icon and launch logo. Their PNG files are committed;
// run `npm run generate:images` after a change to this file or to the theme's colours.
import { mdiAlert, mdiCalendarStar, mdiHorseshoe, mdiHorseVariant, mdiStorefront } from '@mdi/js';
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { launchOptions } from '../../e2e/support/browserOptions';
import { COUNT_THRESHOLDS } from '../../src/services/mapLayers';
import { colors, tones } from '../../src/theme';

interface ImageSpec {
  path: string;
  sizePx: number;
  /** SVG elements in a 100 × 100 view box. */
  content: string;
}

const MAP_SCALE = 3;
const MAX_EXACT_COUNT = 9;

function drawGlyph(path: string, size: number, color: string): string {
  const offset = (100 - size) / 2;
  const transform = `translate(${offset} ${offset}) scale(${size / 24})`;
  return `<path d="${path}" fill="${color}" transform="${transform}"/>`;
}

function drawDisc(fill: string, ring: string): string {
  return `<circle cx="50" cy="50" r="46" fill="${fill}" stroke="${ring}" stroke-width="6"/>`;
}

function listMarkerImages(): ImageSpec[] {
  const kinds = {
    route: drawDisc(colors.accent, colors.card) + drawGlyph(mdiHorseshoe, 56, colors.heading),
    hazard: drawDisc(tones.red.text, colors.card) + drawGlyph(mdiAlert, 54, colors.card),
    business: drawDisc(tones.blue.text, colors.card) + drawGlyph(mdiStorefront, 54, colors.card),
    event: drawDisc(tones.green.text, colors.card) + drawGlyph(mdiCalendarStar, 54, colors.card),
  };
  return Object.entries(kinds).map(([kind, content]) => ({
    path: `src/assets/map/marker-${kind}@${MAP_SCALE}x.png`,
    sizePx: 36 * MAP_SCALE,
    content,
  }));
}

function listCountImages(): ImageSpec[] {
  return COUNT_THRESHOLDS.map((count) => {
    const label = count > MAX_EXACT_COUNT ? `${count}+` : String(count);
    const fontSize = Math.min(42, 124 / label.length);
    const text = `<text x="50" y="50" dy="0.35em" text-anchor="middle" font-family="Heebo"
      font-size="${fontSize}" fill="${colors.accent}">${label}</text>`;
    return {
      path: `src/assets/map/count-${count}@${MAP_SCALE}x.png`,
      sizePx: (34 + 4 * label.length) * MAP_SCALE,
      content: drawDisc(colors.panel, colors.card) + text,
    };
  });
}

function listIosImages(): ImageSpec[] {
  const directory = 'ios/Dahara/Images.xcassets';
  const drawTile = (radius: number) =>
    `<rect width="100" height="100" rx="${radius}" fill="${colors.accent}"/>` +
    drawGlyph(mdiHorseVariant, 62, colors.heading);
  return [
    { path: `${directory}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024, content: drawTile(0) },
    { path: `${directory}/LaunchLogo.imageset/LaunchLogo.png`, sizePx: 336, content: drawTile(18) },
  ];
}

async function generateImages(images: ImageSpec[]): Promise<void> {
  const font = readFileSync('src/assets/fonts/Heebo-Black.ttf', 'base64');
  const browser = await chromium.launch({ executablePath: launchOptions.executablePath });
  const page = await browser.newPage();
  await page.setContent(`<style>
    @font-face { font-family: Heebo; src: url(data:font/ttf;base64,${font}) }
  </style><svg viewBox="0 0 100 100"></svg>`);
  await page.evaluate(() => document.fonts.load('1em Heebo'));
  const svg = page.locator('svg');
  for (const image of images) {
    await svg.evaluate((element, { sizePx, content }) => {
      element.setAttribute('width', String(sizePx));
      element.innerHTML = content;
    }, image);
    await svg.screenshot({ path: image.path, omitBackground: true });
  }
  await browser.close();
}

void generateImages([...listMarkerImages(), ...listCountImages(), ...listIosImages()]);
