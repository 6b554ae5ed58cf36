export type FoundCitation =
  | { source: 'catechism'; first: number; last: number }
  | { source: 'scripture'; book: string; chapter: number; verses: { first: number; last: number } | null }
  | { source: 'other' };

const RANGE = String.raw`\d+(?:\s?-\s?\d+)?`;
const RANGE_LIST = String.raw`${RANGE}(?:(?:\s?[,;&]\s?(?:and )?| and | to | through )#?${RANGE}(?!\d|:| [A-Z][a-z]+\.? \d))*`;
const NUMBER_LABEL = String.raw`(?:paragraphs?|paras?\.?|sections?|numbers?|nos?\.|nn?\.|[§¶#]+)`;
/** After "in", a number from 1980 to 2029 is taken for a year. */
const CATECHISM_MENTION = new RegExp(
  String.raw`(?:\b(?:CCC|[Cc]atechism(?: of the Catholic Church)?)[\s,:.(]*(?:(?:at|in) (?!(?:19[89]|20[0-2])\d\b))?${NUMBER_LABEL}?|\bCatechism(?: [a-z]+){1,4} (?:at|in)(?! (?:19[89]|20[0-2])\d\b)|\b[Pp]aragraphs?|\b[Nn]os?\.|[§¶]+)\s?(${RANGE_LIST})`,
  'g',
);

const BOOKS = `Genesis Exodus Leviticus Numbers Deuteronomy Joshua Judges Ruth Samuel Kings Chronicles Ezra
  Nehemiah Tobit Judith Esther Maccabees Job Psalms? Proverbs Ecclesiastes Songs Wisdom Sirach Isaiah Jeremiah
  Lamentations Baruch Ezekiel Daniel Hosea Joel Amos Obadiah Jonah Micah Nahum Habakkuk Zephaniah Haggai
  Zechariah Malachi Matthew Mark Luke John Acts Romans Corinthians Galatians Ephesians Philippians Colossians
  Thessalonians Timothy Titus Philemon Hebrews James Peter Jude Revelation`.replace(/\s+/g, '|');
/** Any capitalized word before "3:16", which covers abbreviations, or a book's name before a chapter. */
const SCRIPTURE_MENTION = new RegExp(
  String.raw`\b((?:[1-3] ?|Song of )?(?:[A-Z][a-z]+(?=\.? \d+:\d)|${BOOKS}))\.? (?:chapter )?(\d{1,3})\b(?:(?::|,? verses? )(${RANGE}(?:, ?${RANGE}(?!\d| [A-Z]))*))?(?!:?\d| ?[ap]\.?m\b)`,
  'g',
);

/** Sources that no entry supplies: links, canons, numbered Church documents, and chapters with no book. */
const OTHER_MENTION =
  /https?:\/\/|\bwww\.|\b(?:[Cc]anons?|[Cc]an\.|CIC|Compendium|YouCat|Lumen Gentium|Gaudium et Spes|Dei Verbum|(?:Humanae|Evangelium) Vitae|Amoris Laetitia|Laudato Si['’]?),? \d|[,;] ?\d+:\d+\b(?! ?[ap]\.?m\b)/;

function parseRanges(list: string): { first: number; last: number }[] {
  return [...list.matchAll(/(\d+)(?:(?:\s?-\s?| to | through )(\d+))?/g)].map(([, first, last = first]) => ({
    first: Number(first),
    last: Number(last),
  }));
}

/** Every citation in `text`, in the requested format or in the others that models write. */
export function findCitations(text: string): FoundCitation[] {
  const plainText = text.replace(/[‐-―]/g, '-').replace(/\s/g, ' ');
  const catechism = [...plainText.matchAll(CATECHISM_MENTION)]
    .flatMap(([, list = '']) => parseRanges(list))
    .map((range): FoundCitation => ({ source: 'catechism', ...range }));
  const scripture = [...plainText.matchAll(SCRIPTURE_MENTION)].flatMap(([, book = '', chapter, list]) =>
    (list ? parseRanges(list) : [null]).map((verses): FoundCitation => ({
      source: 'scripture',
      book,
      chapter: Number(chapter),
      verses,
    })),
  );
  const other: FoundCitation[] = OTHER_MENTION.test(plainText) ? [{ source: 'other' }] : [];
  return [...catechism, ...scripture, ...other];
}
