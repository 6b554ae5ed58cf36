import type { SiteSettings } from '../../functions/src/site/siteSettings';
import type { BackendAddress } from '../backendAddress';

export function createDevSiteSettings(address: BackendAddress): SiteSettings {
  return { address };
}
