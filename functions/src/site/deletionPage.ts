import { html } from './html';
import { type Page, renderContactLink } from './layout';
import type { SiteDetails } from './siteSettings';

export function renderDeletionPage(site: SiteDetails): Page {
  const content = html`<h2>In the app</h2>
    <ol>
      <li>Open Profile, then Settings, then <strong>Request data deletion</strong>.</li>
      <li>If you are a group’s only leader, choose a new leader or delete the group.</li>
      <li>Confirm twice. This can’t be undone.</li>
    </ol>
    <h2>Without the app</h2>
    <p>
      Write to ${renderContactLink(site)} from the e-mail address you sign in with, and ask us to delete your
      Ambo account. If you hid your address when you signed in with Apple, tell us the relay address that
      Apple gave you. We confirm the request with you first. You can ask even if your account is suspended.
    </p>
    <h2>What happens, and when</h2>
    <ul>
      <li>
        <strong>At once:</strong> you are signed out, you leave every group, notifications stop, and your
        messages show “Deleted user” instead of your name.
      </li>
      <li>
        <strong>Within a few days, and 30 at most:</strong> we erase your sign-in and e-mail address, display
        name, progress, friends, Angel conversation, purchase records, the text of your messages, your
        reactions and RSVPs, the announcements, study notes and group pictures you added, what you wrote in
        events, and reports about you.
      </li>
    </ul>
    <p>You can’t sign in until the erasure is complete. After that you can start again with a new account.</p>
    <h2>What stays</h2>
    <p>
      A group that you created stays with its members, with its name, description and assigned lessons, and
      nothing that links it to you. Its events keep their times and other members’ RSVPs, without your words.
      An event’s title, place or description that another leader has since reworded stays, and so do your
      edits to someone else’s announcement. What other people wrote stays theirs, even if it mentions you. A
      report that you made about someone else stays without your identity or note.
    </p>
    <h2>Subscriptions</h2>
    <p>
      Deleting your account doesn’t cancel Ambo Plus. Cancel it in the App Store or Google Play, or it will
      keep renewing.
    </p>`;
  return { title: 'Delete your account', content };
}
