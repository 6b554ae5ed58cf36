import { ROSE_WINDOW_COLORS } from './colors';

const SECTOR_COUNT = 8;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;
const RINGS = [
  { innerRadius: 12, outerRadius: 41, colors: ROSE_WINDOW_COLORS.inner },
  { innerRadius: 44, outerRadius: 68, colors: ROSE_WINDOW_COLORS.middle },
  { innerRadius: 71, outerRadius: 95, colors: ROSE_WINDOW_COLORS.outer },
];

export const ROSE_WINDOW_VIEW_BOX = '-100 -100 200 200';
export const ROSE_WINDOW_CROSS_PATH = 'M0 -8.5V8.5M-5.5 -2.5H5.5';
/** Indexed by mastery. */
export const PANE_OPACITIES = [0.13, 0.6, 0.8, 1];

interface Pane {
  path: string;
  transform: string;
  color: string;
}

/** A lancet that points up from `innerRadius` to `outerRadius` and spans `degrees`. */
function getLancetPath(innerRadius: number, outerRadius: number, degrees: number): string {
  const slope = 0.86 * Math.tan((degrees * Math.PI) / 360);
  const shoulderRadius = innerRadius + 0.62 * (outerRadius - innerRadius);
  const controlRadius = innerRadius + 0.9 * (outerRadius - innerRadius);
  const baseX = (innerRadius * slope).toFixed(2);
  const shoulderX = (shoulderRadius * slope).toFixed(2);
  return [
    `M-${baseX} -${innerRadius}`,
    `L-${shoulderX} -${shoulderRadius}`,
    `Q-${shoulderX} -${controlRadius} 0 -${outerRadius}`,
    `Q${shoulderX} -${controlRadius} ${shoulderX} -${shoulderRadius}`,
    `L${baseX} -${innerRadius}Z`,
  ].join('');
}

function getSectorPanes(sectorIndex: number): Pane[] {
  return RINGS.flatMap(({ innerRadius, outerRadius, colors }) => {
    const degrees = SECTOR_DEGREES / colors.length;
    return colors.map((color, paneIndex) => ({
      color,
      path: getLancetPath(innerRadius, outerRadius, degrees),
      transform: `rotate(${(sectorIndex - 0.5) * SECTOR_DEGREES + (paneIndex + 0.5) * degrees})`,
    }));
  });
}

/** One pane for each lesson, in course order: a sector is a chapter. */
export const ROSE_WINDOW_PANES: Pane[] = Array.from({ length: SECTOR_COUNT }, (_, index) =>
  getSectorPanes(index),
).flat();
