import { DomUtils, parseDocument } from 'htmlparser2';

/** An end tag, or a start tag that often has none. Without one, `<` is text, as in "3 < 4". */
const MARKUP = /<\/[a-z][\w:]*\s*>|<(a|b|br|em|i|img|p|script|span|strong)(\s[^<>]*|\/)?>/i;
const LINE_BREAK = /<(br|\/p|\/div|\/li|\/h\d)\b[^<>]*>/gi;
/** HTML would decode the `&copy` of "cut&copy", although it has no semicolon. */
const LITERAL_AMPERSAND = /&(?!#?\w+;)/g;

function decodeHtml(text: string): string {
  const html = MARKUP.test(text) ? text.replace(LINE_BREAK, '$& ') : text.replaceAll('<', '&lt;');
  return DomUtils.innerText(parseDocument(html.replace(LITERAL_AMPERSAND, '&amp;')).children);
}

/** One line of text without markup. It decodes twice, because publishers often escape twice. */
export function convertToPlainText(html = ''): string {
  return decodeHtml(decodeHtml(html))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
