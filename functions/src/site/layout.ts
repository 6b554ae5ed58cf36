import { html, type Html } from './html';
import type { SiteDetails } from './siteSettings';
import { STYLES } from './styles';

export interface Page {
  title: string;
  content: Html;
}

const SECTOR_COUNT = 8;

const ROSE_WINDOW_SECTORS = Array.from(
  { length: SECTOR_COUNT },
  (_, index) =>
    html`<g transform="rotate(${String((360 * index) / SECTOR_COUNT)})">
      <path d="M-5 -14L-12 -34Q-11 -44 0 -50Q11 -44 12 -34L5 -14Z" fill="#e8b23a" />
      <path d="M-9 -54L-13 -76Q-12 -87 0 -93Q12 -87 13 -76L9 -54Z" fill="#2456c4" />
      <path
        d="M-7 -50L-13 -76Q-12 -87 0 -93Q12 -87 13 -76L7 -50Z"
        fill="${index % 2 ? '#1fa56f' : '#c9304a'}"
        transform="rotate(22.5)"
      />
    </g>`,
);

export function renderContactLink({ contactEmail }: SiteDetails): Html {
  return html`<a href="mailto:${contactEmail}">${contactEmail}</a>`;
}

export function renderDocument({ title, content }: Page, site: SiteDetails): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:title" content="${title}" />
        <meta property="og:site_name" content="Ambo" />
        <title>${title} · Ambo</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <svg
            viewBox="-100 -100 200 200"
            width="88"
            height="88"
            stroke="#d4af37"
            stroke-width="2"
            aria-hidden="true"
          >
            <circle r="98" fill="#10142a" />
            ${ROSE_WINDOW_SECTORS}
            <path d="M0 -8.5V8.5M-5.5 -2.5H5.5" />
          </svg>
          <p>Ambo</p>
          <h1>${title}</h1>
        </header>
        <main>${content}</main>
        <footer>
          <nav>
            <a href="${site.siteUrl}/terms">Terms</a>
            <a href="${site.siteUrl}/privacy">Privacy</a>
            <a href="${site.siteUrl}/delete-account">Delete your account</a>
          </nav>
          ${site.operatorName} · ${renderContactLink(site)}
        </footer>
      </body>
    </html>`.markup;
}
