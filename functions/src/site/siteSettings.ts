export type SiteSettings = object;
