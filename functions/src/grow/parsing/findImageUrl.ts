import type { MediaNs } from 'feedsmith';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { FeedEntry } from './readEntries';
import { resolveWebUrl } from './urls';

/** Smaller images are tracking pixels, icons and share buttons. */
const MIN_IMAGE_SIZE = 50;
const IMAGE_EXTENSION = /\.(jpe?g|png|gif|webp|avif)($|\?)/i;
const NON_CONTENT_IMAGE =
  /feedburner\.com\/~|feedsportal\.com|doubleclick\.net|gravatar\.com|\/\/(pixel|stats)\.|\/(emoji|smilies)\/|\/(1x1|pixel|spacer|blank|beacon|track(er|ing)?)(\.\w+)?($|\?)/i;

type ImageCandidate = Pick<MediaNs.Content, 'url' | 'type' | 'medium' | 'width' | 'height'>;

function isImage({ url = '', type, medium }: ImageCandidate): boolean {
  const declaredType = medium ?? type;
  return declaredType?.startsWith('image') || IMAGE_EXTENSION.test(url);
}

/** Widest first. */
function listMediaImages(media: MediaNs.ItemOrFeed = {}): ImageCandidate[] {
  const groups = [media, ...(media.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  // Some publishers give an image neither a type nor an extension.
  const images = contents.filter((content) => isImage(content) || isUntyped(content));
  const thumbnails = [...groups, ...contents].flatMap((element) => element.thumbnails ?? []);
  return [images, thumbnails].flatMap((list: ImageCandidate[]) =>
    list.toSorted((first, second) => (second.width ?? 0) - (first.width ?? 0)),
  );
}

function isUntyped({ url = '', type, medium }: ImageCandidate): boolean {
  return !type && !medium && !/\.\w{3,4}($|\?)/.test(url);
}

function readDimension(attributes: Record<string, string>, name: 'width' | 'height'): number | undefined {
  const pixels =
    attributes[name]?.match(/^(\d+)(px)?$/) ?? attributes.style?.match(`(?<![\\w-])${name}:\\s*(\\d+)px`);
  return pixels ? Number(pixels[1]) : undefined;
}

function listHtmlImages(html = ''): ImageCandidate[] {
  return DomUtils.getElementsByTagName('img', parseDocument(html)).map(({ attribs }) => ({
    // The `src` of a lazily loaded image is a placeholder.
    url: attribs['data-src'] ?? attribs['data-lazy-src'] ?? attribs.src,
    width: readDimension(attribs, 'width'),
    height: readDimension(attribs, 'height'),
  }));
}

function isContentImage({ url = '', width, height }: ImageCandidate): boolean {
  const isTooSmall = [width, height].some((size) => size !== undefined && size < MIN_IMAGE_SIZE);
  return !isTooSmall && !NON_CONTENT_IMAGE.test(url);
}

/** Looks in the media tags, then the enclosures, then the description and the content. */
export function findImageUrl(entry: FeedEntry, baseUrl: string): string | undefined {
  return [
    ...listMediaImages(entry.media),
    ...(entry.enclosures ?? []).filter(isImage),
    ...listHtmlImages(entry.description),
    ...listHtmlImages(entry.content),
  ]
    .filter(isContentImage)
    .map(({ url }) => resolveWebUrl(url, baseUrl))
    .find((url) => url !== undefined);
}
