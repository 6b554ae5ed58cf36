import { createHash } from 'node:crypto';
import { isWebUrl } from '@ambo/core/grow/urls';
import normalizeUrl from 'normalize-url';

const MAX_URL_LENGTH = 2048;
const TRACKING_PARAMETER =
  /^((utm|mc|mtm|pk|at|ns|hsa)_\w+|fbclid|[gd]clid|[gw]braid|msclkid|yclid|igshid|_hs(enc|mi)|_ga|mkt_tok|cmp(id)?|ocid|ito|xtor|ref|ref_src)(=|$)/i;

/** The absolute form of `reference`, if that is an http or https address. */
export function resolveWebUrl(reference: string | undefined, baseUrl?: string): string | undefined {
  if (!reference || !URL.canParse(reference, baseUrl)) return undefined;
  const { href } = new URL(reference, baseUrl);
  return isWebUrl(href) && href.length <= MAX_URL_LENGTH ? href : undefined;
}

/** Resolves each reference against the previous ones, skipping those that are missing or invalid. */
export function resolveBaseUrl(references: (string | undefined)[]): string | undefined {
  return references.reduce((baseUrl, reference) => resolveWebUrl(reference, baseUrl) ?? baseUrl, undefined);
}

function filterParameters(component: string): string {
  const parameters = component.slice(1).split('&');
  return parameters.filter((parameter) => !TRACKING_PARAMETER.test(parameter)).join('&');
}

/** Leaves the rest of the address as the publisher encoded it, which `URLSearchParams` would not. */
export function removeTrackingParameters(address: string): string {
  const url = new URL(address);
  url.search = filterParameters(url.search);
  url.hash = filterParameters(url.hash);
  return url.href;
}

/** Derived from the address, because a GUID is unique only within its feed and may change. */
export function getArticleId(url: string): string {
  const canonicalUrl = normalizeUrl(url, { stripProtocol: true });
  return createHash('sha256').update(canonicalUrl).digest('hex').slice(0, 32);
}
