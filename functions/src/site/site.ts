import { parseInviteLink } from '@ambo/core/groups/inviteCode';
import { sendImage } from '../media/sendImage';
import type { EndpointDefinition } from '../runtime/definitions';
import { createAppleAssociation, createAssetLinks } from './appLinks';
import { renderHomePage, renderInvitePage, renderNotFoundPage } from './appPages';
import { renderDeletionPage } from './deletionPage';
import { type Page, renderDocument } from './layout';
import { renderPrivacyPage } from './privacyPage';
import type { SiteDetails } from './siteSettings';
import { renderTermsPage } from './termsPage';

const IMAGE_PATH_PREFIX = '/images/';

const HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  // An invite's URL holds its code, which the store links must not receive.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const APP_LINK_FILES: Record<string, (site: SiteDetails) => object> = {
  '/.well-known/apple-app-site-association': createAppleAssociation,
  '/.well-known/assetlinks.json': createAssetLinks,
};

const PAGES: Record<string, (site: SiteDetails) => Page> = {
  '/': renderHomePage,
  '/terms': renderTermsPage,
  '/privacy': renderPrivacyPage,
  '/delete-account': renderDeletionPage,
};

/** Firebase Hosting rewrites every path but the sign-in redirect to this function. */
export const site: EndpointDefinition = {
  kind: 'endpoint',
  handle: async (context, { path }, response) => {
    if (path.startsWith(IMAGE_PATH_PREFIX)) {
      await sendImage(context, path.slice(IMAGE_PATH_PREFIX.length), response);
      return;
    }
    const details = context.services.site.getDetails();
    response.set(HEADERS);

    const appLinkFile = APP_LINK_FILES[path]?.(details);
    if (appLinkFile) {
      response.json(appLinkFile);
      return;
    }
    const invite = parseInviteLink(details.siteUrl, `${details.siteUrl}${path}`);
    if (invite) response.set('X-Robots-Tag', 'noindex');
    const page = invite ? renderInvitePage(invite, details) : PAGES[path.replace(/\b\/$/, '')]?.(details);
    response.status(page ? 200 : 404).send(renderDocument(page ?? renderNotFoundPage(details), details));
  },
};
