import { chromium } from 'playwright-core';
import { HEADER_GRADIENT, ROSE_WINDOW_COLORS } from '../../mobile/src/constants/colors';
import {
  ROSE_WINDOW_CROSS_PATH,
  ROSE_WINDOW_PANES,
  ROSE_WINDOW_VIEW_BOX,
} from '../../mobile/src/constants/roseWindow';
import { findChromium } from './findChromium';

const { ground, line, inner } = ROSE_WINDOW_COLORS;

const COLOR_WINDOW = `
  <circle r="98.5" fill="${ground}" stroke="${line}" stroke-width="2.5"/>
  ${ROSE_WINDOW_PANES.map(({ path, transform, color }) => `<path d="${path}" transform="${transform}" fill="${color}" stroke="${line}" stroke-width="0.8"/>`).join('')}
  <circle r="14" fill="${inner[0]}" stroke="${ground}" stroke-width="2.5"/>
  <path d="${ROSE_WINDOW_CROSS_PATH}" stroke="${ground}" stroke-width="2.6" stroke-linecap="round"/>`;

// Android tints these icons, so they are a white silhouette.
const SILHOUETTE = ROSE_WINDOW_PANES.map(
  ({ path, transform }) => `<path d="${path}" transform="${transform}" fill="white"/>`,
).join('');

/** `scale` is the window's share of the width. Android's masks keep the central 61%. */
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    scale: 0.82,
    shapes: COLOR_WINDOW,
    background: `linear-gradient(${HEADER_GRADIENT.join(',')})`,
  },
  { name: 'adaptive-icon', size: 1024, scale: 0.58, shapes: COLOR_WINDOW },
  { name: 'monochrome-icon', size: 1024, scale: 0.58, shapes: SILHOUETTE },
  { name: 'splash-icon', size: 768, scale: 1, shapes: COLOR_WINDOW },
  { name: 'notification-icon', size: 96, scale: 0.96, shapes: SILHOUETTE },
];

const browser = await chromium.launch({ executablePath: await findChromium() });
for (const { name, size, scale, shapes, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}">
      <svg width="${size * scale}" viewBox="${ROSE_WINDOW_VIEW_BOX}">${shapes}</svg>
    </body>`);
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: !background });
}
await browser.close();
