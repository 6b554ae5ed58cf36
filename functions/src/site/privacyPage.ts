import { html } from './html';
import { type Page, renderContactLink } from './layout';
import type { SiteDetails } from './siteSettings';

export function renderPrivacyPage(site: SiteDetails): Page {
  const content = html`<p>
      ${site.operatorName} runs Ambo and is responsible for your data. Ambo has no advertising or analytics of
      its own, and we don’t sell your data.
    </p>
    <p>
      Using Ambo can reveal your religious beliefs, so we ask for your explicit consent when you choose your
      display name. You withdraw it by deleting your account. Ambo is for people aged 13 or older.
    </p>
    <h2>What we store</h2>
    <ul>
      <li>
        <strong>Sign-in:</strong> the account identifier and e-mail address from Google or Apple, and any name
        or picture that they send with it. Other users never see these.
      </li>
      <li>
        <strong>Profile:</strong> your display name, settings, time zone, friends and the people you block.
      </li>
      <li>
        <strong>Learning:</strong> lesson and challenge results, missed questions, talents, the days you were
        active, and how much of your limits you have used.
      </li>
      <li>
        <strong>Groups:</strong> your memberships, requests to join, messages, reactions, RSVPs, how far you
        have read, and any announcements, events, study notes and group pictures you add.
      </li>
      <li><strong>Guardian Angel:</strong> your questions and its replies.</li>
      <li><strong>Reports:</strong> who reported what and why, with a copy of the reported text.</li>
      <li>
        <strong>Notifications and Plus:</strong> your phone’s notification token, and a fingerprint and the
        end date of your subscription. We never see your payment details.
      </li>
    </ul>
    <p>
      Your phone keeps a copy of opened lessons and recent group activity so that they work offline. Signing
      out erases it. The camera only reads QR codes, and nothing it sees is stored or sent.
    </p>
    <h2>Who sees it</h2>
    <ul>
      <li><strong>Group members</strong> see your display name, messages, reactions and RSVPs.</li>
      <li>
        <strong>Group leaders</strong> also see the note with your request to join, whether you have completed
        a lesson they assigned, and reports made in the group, without who made them. They can see which
        questions the group as a whole missed, but never your answers or score. A report is never shown to the
        person reported.
      </li>
      <li>
        <strong>Friends</strong> see your display name and streak. Anyone with your friend code sees your
        display name.
      </li>
      <li>
        <strong>Anyone with a group’s invite code</strong> sees its preview, but not its members or messages.
      </li>
      <li>
        <strong>We</strong> read reports to keep people safe. Messages are encrypted in transit and in
        storage, but not end to end.
      </li>
    </ul>
    <h2>Services that we use</h2>
    <ul>
      <li>
        <strong>Google Firebase</strong> handles sign-in, stores the data and runs our server, in the United
        States. Its logs hold IP addresses and identifiers, but no names or messages.
      </li>
      <li>
        <strong>A language model provider</strong> receives your Angel question and your recent Angel
        conversation, without your name or e-mail address. The app names the provider and asks first, and you
        can withdraw that consent in Settings.
      </li>
      <li>
        <strong>Apple and Google</strong> deliver notifications, which can contain a group’s name and the text
        shown in them, and handle purchases.
      </li>
      <li>
        <strong>Sentry</strong> may receive crash reports: where the app failed, its version, and technical
        details of the phone. They hold no name, e-mail address or message.
      </li>
      <li>
        <strong>YouTube and news publishers</strong> see your IP address when Grow shows their pictures,
        articles or videos, and may set cookies. Videos come under
        <a href="https://policies.google.com/privacy">Google’s privacy policy</a>.
      </li>
    </ul>
    <h2>Your choices</h2>
    <p>
      We keep your data until you <a href="${site.siteUrl}/delete-account">delete your account</a>, and erase
      it within 30 days of that. To get a copy of your data, correct it or object to its use, write to
      ${renderContactLink(site)}. You can also complain to your data protection authority.
    </p>`;
  return { title: 'Privacy policy', content };
}
