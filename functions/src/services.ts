import type { LanguageModelSettings } from './angel/languageModelSettings';
import type { PurchaseVerifier } from './billing/purchaseVerifier';
import type { FeedSource } from '@ambo/core/grow/feedSources';
import type { PushSender } from './push/pushSender';
import type { SignInSettings } from './signIn/signInSettings';
import type { SiteSettings } from './site/siteSettings';

/** Everything outside the functions' process. An entry point builds these. */
export interface ServerServices {
  signIn: SignInSettings;
  site: SiteSettings;
  pushSender: PushSender;
  purchaseVerifier: PurchaseVerifier;
  languageModel: LanguageModelSettings;
  feedSources: FeedSource[];
}
