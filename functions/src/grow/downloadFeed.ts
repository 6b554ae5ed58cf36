const TIMEOUT_MS = 10_000;
const MAX_BYTE_COUNT = 5 * 1024 * 1024;
const REQUEST_HEADERS = {
  accept: 'application/rss+xml, application/atom+xml, application/xml, text/xml, */*;q=0.1',
  'user-agent': 'Ambo feed reader',
};

export interface FeedFile {
  bytes: Buffer;
  /** The address after redirects. */
  url?: string;
  /** The `charset` of the Content-Type header. */
  charset?: string;
}

/** The timeout includes the body, and the size limit applies after decompression. */
export async function downloadFeed(url: string): Promise<FeedFile> {
  const response = await fetch(url, { headers: REQUEST_HEADERS, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`GET ${url} returned status ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BYTE_COUNT) throw new Error(`GET ${url} returned over ${MAX_BYTE_COUNT} bytes`);
    chunks.push(chunk);
  }

  const charset = response.headers.get('content-type')?.match(/charset="?([\w-]+)/i)?.[1];
  return { bytes: Buffer.concat(chunks), url: response.url, charset };
}
