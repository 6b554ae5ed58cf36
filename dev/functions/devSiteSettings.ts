import type { SiteSettings } from '../../functions/src/site/siteSettings';
import { type BackendAddress, getFunctionUrl } from '../backendAddress';

export function createDevSiteSettings(address: BackendAddress): SiteSettings {
  return {
    getDetails: () => ({
      siteUrl: getFunctionUrl(address, 'site'),
      operatorName: 'Ambo Development',
      contactEmail: 'help@ambo.example',
      applicationId: 'app.ambo.dev',
      appleTeamId: 'DEVTEAM000',
      appStoreId: '0000000000',
      androidFingerprints: ['00:11:22'],
    }),
  };
}
