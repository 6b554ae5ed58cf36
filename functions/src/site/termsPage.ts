import { html } from './html';
import { type Page, renderContactLink } from './layout';
import type { SiteDetails } from './siteSettings';

export function renderTermsPage(site: SiteDetails): Page {
  const content = html`<p>
      ${site.operatorName} provides Ambo. You agree to these terms and to the
      <a href="${site.siteUrl}/privacy">privacy policy</a> when you choose your display name. You must be 13
      or older, and have a parent’s permission where the law asks for it.
    </p>
    <h2>Lessons and the Guardian Angel</h2>
    <p>
      The lessons were written by a language model and carry no imprimatur. They cite Scripture and the
      Catechism so that you can read the source, which always comes first.
    </p>
    <p>
      The Guardian Angel is a language model and can be wrong. It is not a priest or a sacrament, and it gives
      no medical or legal advice. In an emergency, call your local emergency number.
    </p>
    <h2>Groups</h2>
    <p>
      What you write stays yours. You let us store it and show it to the members of the group you post it in.
      We don’t tolerate objectionable content or abusive users. Don’t post:
    </p>
    <ul>
      <li>harassment, threats, slurs or obscenity;</li>
      <li>sexual content, or anything that endangers a child;</li>
      <li>someone else’s personal details, or work that you have no right to share;</li>
      <li>spam, scams, impersonation or anything unlawful.</li>
    </ul>
    <p>
      A filter removes slurs and obscenity from chat. You can report a message or a member, and block anyone.
      Leaders can delete messages and remove members. We review reports, and may remove content or suspend an
      account that breaks these terms.
    </p>
    <h2>Ambo Plus</h2>
    <p>
      Plus is a subscription sold through the App Store or Google Play, at the price and for the period shown
      before you buy. It renews until you cancel it in the store, which also handles refunds. A subscription
      belongs to one Ambo account. When it ends, the free limits return and you keep all your progress.
      Talents have no cash value.
    </p>
    <h2>News and videos</h2>
    <p>
      Articles and videos belong to the sources named beside them. Videos play through YouTube, and by
      watching them you agree to <a href="https://www.youtube.com/t/terms">YouTube’s Terms of Service</a>.
    </p>
    <h2>Ending and changes</h2>
    <p>
      You can <a href="${site.siteUrl}/delete-account">delete your account</a> at any time. Ambo is provided
      as it is, and we can’t promise that it will always be available or free of errors. Nothing here limits
      the rights that the law gives you. We publish any change to these terms on this page.
    </p>
    <h2>Contact</h2>
    <p>Write to ${renderContactLink(site)}, also to report a concern or appeal a suspension.</p>`;
  return { title: 'Terms of use', content };
}
