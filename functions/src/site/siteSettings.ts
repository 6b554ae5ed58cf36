export interface SiteDetails {
  /** The public origin, with no trailing slash. */
  siteUrl: string;
  /** The legal entity that the terms and the privacy policy name. */
  operatorName: string;
  contactEmail: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  appleTeamId: string;
  appStoreId: string;
  /** The SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints: string[];
}

export interface SiteSettings {
  /** Parameter values exist only while a function runs, not while it is deployed. */
  getDetails: () => SiteDetails;
}
