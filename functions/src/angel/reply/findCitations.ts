import { normalizeCitations } from './normalizeCitations';

export type FoundCitation =
  | { source: 'catechism'; first: number; last: number }
  | { source: 'scripture'; book: string; chapter: number; verses: { first: number; last: number } | null }
  | { source: 'other' };

const RANGE = String.raw`\d+(?:\s?-\s?\d+)?`;
const RANGE_LIST = String.raw`${RANGE}(?:(?:\s?[,;&]\s?(?:and )?| and | to | through )#?${RANGE}(?!\d|:| [A-Z][a-z]+\.? \d))*`;
const NUMBER_LABEL = String.raw`(?:paragraphs?|paras?\.?|sections?|numbers?|nos?\.|nn?\.|[§¶#]+)`;
/** After "in", a number from 1980 to 2029 is taken for a year. */
const CATECHISM_MENTION = new RegExp(
  String.raw`(?:\b(?:CCC|[Cc]atechism(?: of the Catholic Church)?)[\s,:.(]*(?:(?:at|in) (?!(?:19[89]|20[0-2])\d\b))?${NUMBER_LABEL}?|\bCatechism(?: [a-z]+){1,4} (?:at|in)(?! (?:19[89]|20[0-2])\d\b)|\b(?:[Pp]aragraphs?|[Ss]ections?|[Pp]ara?s?\.|[Nn](?:os?|n)?\.)|[§¶]+|#(?=\d\d))\s?(${RANGE_LIST})`,
  'g',
);

const BOOKS = `Genesis Exodus Leviticus Numbers Deuteronomy Joshua Judges Ruth Samuel Kings Chronicles Ezra
  Nehemiah Tobit Judith Esther Maccabees Job Psalms? Proverbs Ecclesiastes Songs Wisdom Sirach Isaiah Jeremiah
  Lamentations Baruch Ezekiel Daniel Hosea Joel Amos Obadiah Jonah Micah Nahum Habakkuk Zephaniah Haggai
  Zechariah Malachi Matthew Mark Luke John Acts Romans Corinthians Galatians Ephesians Philippians Colossians
  Thessalonians Timothy Titus Philemon Hebrews James Peter Jude Revelation
  Gen Ex Lev Deut Ps Prov Isa Jer Mt Matt Mk Lk Jn Rom Cor Gal Eph Phil Col Thess Tim Heb Jas Pet Rev`.replace(
  /\s+/g,
  '|',
);
/** Any capitalized word before "3:16", which covers abbreviations, or a book's name before a chapter. */
const SCRIPTURE_MENTION = new RegExp(
  String.raw`\b((?:[1-3] ?|Song of )?(?:[A-Z][a-z]+(?=\.? \d+:\d)|${BOOKS}))\.? (?:chapter )?(\d{1,3})\b(?:(?::|,? verses? )(${RANGE}(?:(?:, ?| and )${RANGE}(?!\d| [A-Z]))*))?(?!:?\d| ?[ap]\.?m\b)`,
  'g',
);

/** Beside the Catechism's name, any number of three or four digits that is not a year is a paragraph. */
const CATECHISM_NAME = /\b(?:CCC|catechism)/i;
const BARE_PARAGRAPH = /(?<!\b(?:in|since|year|AD) |\d,)\b(?!(?:19[89]|20[0-2])\d\b)\d{3,4}\b/gi;

/** Sources that no entry supplies, and parts of a citation that the patterns above could not read. */
const OTHER_MENTIONS = [
  /https?:\/\/|\bwww\.|\w\.(?:va|org|com|net)\b/,
  /\b(?:canons?|can\.|articles?|art\.|q\.|verses?|CIC|Compendium|YouCat),? \d/i,
  /\b(?:Gentium|et Spes|Verbum|Concilium|Vitae|Laetitia|Consortio|Splendor|Novarum|Aetate|Humanae|Gaudium|Tutti|Laudato Si['’]?),? \d{1,3}\b/,
  // A chapter and verse, but not a time of day.
  /(?<!\b(?:at|by|until|around) |\d)\d+:(?!00)\d+\b(?! ?[ap]\.?m\b)/,
  /\b(?:paragraph|CCC) (?:\w+ (?:hundred|thousand))/i,
];

function parseRanges(list: string): { first: number; last: number }[] {
  return [...list.matchAll(/(\d+)(?:(?:\s?-\s?| to | through )(\d+))?/g)].map(([, first, last = first]) => ({
    first: Number(first),
    last: Number(last),
  }));
}

/** Every citation in `text`, in the requested format or in the others that models write. */
export function findCitations(text: string): FoundCitation[] {
  const plainText = normalizeCitations(text);
  const unparsedText = plainText.replace(CATECHISM_MENTION, ' ').replace(SCRIPTURE_MENTION, ' ');
  const bareParagraphs = (CATECHISM_NAME.test(plainText) && unparsedText.match(BARE_PARAGRAPH)) || [];
  const catechism = [...plainText.matchAll(CATECHISM_MENTION)]
    .map(([, list = '']) => list)
    .concat(bareParagraphs)
    .flatMap(parseRanges)
    .map((range): FoundCitation => ({ source: 'catechism', ...range }));
  const scripture = [...plainText.matchAll(SCRIPTURE_MENTION)].flatMap(([, book = '', chapter, list]) =>
    (list ? parseRanges(list) : [null]).map((verses): FoundCitation => ({
      source: 'scripture',
      book,
      chapter: Number(chapter),
      verses,
    })),
  );
  const hasOtherSource = OTHER_MENTIONS.some((mention) => mention.test(unparsedText));
  const other: FoundCitation[] = hasOtherSource ? [{ source: 'other' }] : [];
  return [...catechism, ...scripture, ...other];
}
