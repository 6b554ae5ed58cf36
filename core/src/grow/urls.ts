import type { VideoItem } from './items';

/** YouTube's privacy-enhanced player. */
const EMBED_URL_PREFIX = 'https://www.youtube-nocookie.com/embed/';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function getEmbedUrl(youTubeId: string): string {
  return `${EMBED_URL_PREFIX}${youTubeId}`;
}

/** The video's page on YouTube. */
export function getWatchUrl({ embedUrl, isShort }: VideoItem): string {
  return embedUrl.replace(EMBED_URL_PREFIX, `https://www.youtube.com/${isShort ? 'shorts/' : 'watch?v='}`);
}
