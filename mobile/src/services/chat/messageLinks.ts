import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url: string | null;
}

/** Splits `text` at its links. Only http and https addresses get a `url`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: /^https?:\/\//i.test(url) ? url : null };
  });
}
