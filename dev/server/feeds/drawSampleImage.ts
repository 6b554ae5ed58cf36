const HUES = [218, 18, 262, 172, 338, 36, 200];
const GOLD = '#F6D77A';

function drawChurch(hue: number): string {
  const silhouette = `hsl(${hue} 45% 12%)`;
  return `
    <circle cx="395" cy="170" r="62" fill="${GOLD}" opacity=".9"/>
    <path d="M0 250Q130 185 290 245T640 225V360H0Z" fill="hsl(${hue} 38% 32%)"/>
    <path d="M0 305Q300 235 640 300V360H0Z" fill="${silhouette}"/>
    <path d="M262 290V150l24-62 24 62v58l42-30 48 36v76Z" fill="${silhouette}"/>
    <path d="M286 92V58m-11 12h22" stroke="${silhouette}" stroke-width="4"/>
    <path d="M280 186v-18a6 6 0 0 1 12 0v18ZM343 272v-26a10 10 0 0 1 20 0v26Z" fill="${GOLD}"/>`;
}

function drawRoseWindow(hue: number): string {
  const panes = Array.from(
    { length: 12 },
    (_, index) => `<g transform="rotate(${index * 30})">
      <path d="M0-62Q40-112 0-148Q-40-112 0-62Z" fill="${index % 2 ? '#C9304A' : '#2F6FD6'}"/>
      <ellipse cy="-50" rx="11" ry="24" transform="rotate(15)" fill="#E8B23A"/></g>`,
  );
  return `<rect width="640" height="360" fill="hsl(${hue} 50% 12%)" opacity=".8"/>
    <g transform="translate(320 180)" stroke="${GOLD}" stroke-width="2">
    <circle r="156" fill="hsl(${hue} 50% 10%)"/>${panes.join('')}<circle r="20" fill="${GOLD}"/></g>`;
}

function drawCandles(hue: number): string {
  const candles = [215, 180, 140, 180, 215].map(
    (top, index) => `<g transform="translate(${180 + index * 70} ${top})">
      <circle cy="-26" r="44" fill="${GOLD}" opacity=".16"/>
      <path d="M0-52Q20-16 0-6Q-20-16 0-52Z" fill="${GOLD}"/>
      <rect x="-18" width="36" height="230" rx="6" fill="hsl(40 55% 90%)"/></g>`,
  );
  return `<rect width="640" height="360" fill="hsl(${hue} 50% 12%)" opacity=".7"/>${candles.join('')}`;
}

const SUBJECTS = [drawRoseWindow, drawChurch, drawCandles, drawChurch];

/** An SVG illustration whose subject and color depend on `serialNumber`. */
export function drawSampleImage(serialNumber: number): string {
  const hue = HUES[serialNumber % HUES.length] ?? 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${hue} 58% 34%)"/><stop offset=".8" stop-color="hsl(${hue + 25} 72% 74%)"/>
    </linearGradient>
    <rect width="640" height="360" fill="url(#sky)"/>
    ${SUBJECTS[serialNumber % SUBJECTS.length]?.(hue)}
  </svg>`;
}
