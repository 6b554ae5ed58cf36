import { formatInviteCode, type Invite } from '@ambo/core/groups/inviteCode';
import { html, type Html } from './html';
import type { Page } from './layout';
import type { SiteDetails } from './siteSettings';

const INVITE_TEXTS = {
  join: {
    title: 'You’re invited to a group',
    introduction: 'Open Ambo to see the group and ask to join. A leader approves each new member.',
    codeEntry: 'Install the app, then enter this code in Groups.',
  },
  friend: {
    title: 'A friend has invited you',
    introduction: 'Open Ambo to add them as a friend and see each other’s streaks.',
    codeEntry: 'Install the app, then enter this code in Profile.',
  },
};

function renderStoreLinks({ appStoreId, applicationId }: SiteDetails): Html {
  return html`<a class="button" href="https://apps.apple.com/app/id${appStoreId}">Get it on the App Store</a>
    <a class="button" href="https://play.google.com/store/apps/details?id=${applicationId}"
      >Get it on Google Play</a
    >`;
}

/** Reads no document, so the page reveals neither a name nor whether the code exists. */
export function renderInvitePage({ kind, code }: Invite, site: SiteDetails): Page {
  const { title, introduction, codeEntry } = INVITE_TEXTS[kind];
  const content = html`<div class="invite">
    <p>${introduction}</p>
    <p class="code">${formatInviteCode(code)}</p>
    <a class="button primary" href="ambo://${kind}/${code}">Open in Ambo</a>
    <h2>New to Ambo?</h2>
    <p class="muted">${codeEntry}</p>
    ${renderStoreLinks(site)}
  </div>`;
  return { title, content };
}

export function renderHomePage(site: SiteDetails): Page {
  const content = html`<div class="invite">
    <p>
      Short lessons in the Catholic faith, a home for your parish groups, and news and video from trusted
      sources.
    </p>
    ${renderStoreLinks(site)}
  </div>`;
  return { title: 'Grow in faith, together', content };
}

export function renderNotFoundPage(site: SiteDetails): Page {
  const content = html`<div class="invite">
    <p>The link may be incomplete or mistyped. If it was an invitation, ask for it again.</p>
    ${renderStoreLinks(site)}
  </div>`;
  return { title: 'This page isn’t here', content };
}
