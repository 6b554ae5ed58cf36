import type { SiteDetails } from './siteSettings';

export function createAppleAssociation({ appleTeamId, applicationId }: SiteDetails): object {
  const components = [{ '/': '/join/*' }, { '/': '/friend/*' }];
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] } };
}

export function createAssetLinks({ applicationId, androidFingerprints }: SiteDetails): object {
  const target = {
    namespace: 'android_app',
    package_name: applicationId,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
