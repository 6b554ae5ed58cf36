import type { SiteSettings } from './siteSettings';

export function createProductionSiteSettings(): SiteSettings {
  return {};
}
