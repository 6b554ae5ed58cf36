import { createProductionLanguageModel } from './angel/productionLanguageModel';
import { unconnectedPurchaseVerifier } from './billing/purchaseVerifier';
import { FEED_SOURCES } from '@ambo/core/grow/feedSources';
import { createProductionPushSender } from './push/productionPushSender';
import type { ServerServices } from './services';
import { createProductionSignInSettings } from './signIn/productionSignInSettings';
import { createProductionSiteSettings } from './site/productionSiteSettings';

export const productionServices: ServerServices = {
  signIn: createProductionSignInSettings(),
  site: createProductionSiteSettings(),
  pushSender: createProductionPushSender(),
  purchaseVerifier: unconnectedPurchaseVerifier,
  languageModel: createProductionLanguageModel(),
  feedSources: FEED_SOURCES,
};
