import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/** Entries of the library's list that Scripture, moral theology or ordinary names need. */
const ALLOWED_WORDS = [
  ...['ass', 'bastard', 'cock', 'cum', 'piss', 'prick', 'tit', 'whore'],
  ...['anal', 'anus', 'bestiality', 'ejaculate', 'fellatio', 'incest', 'masturbate', 'orgasm', 'orgy'],
  ...['penis', 'porn', 'rape', 'semen', 'sex', 'vagina'],
  ...['dick', 'hooker', 'negro', 'scat'],
];

/** Harmless words that contain a listed pattern. */
const ALLOWED_TERMS = [
  ...['fagan', 'fagin', 'fagioli', 'fukushima', 'fukuoka', 'fu jen', 'fu shen', 'shittim', 'shittah'],
  ...['cushit', 'niggard', 'retardant', 'chink in', 'booby', 'van dyke', 'slutsk'],
];

/** Insults built on an allowed word. Patterns see text with most doubled letters collapsed. */
const BLOCKED_PATTERNS = ['asshole', 'dumbass', 'dickhead', 'cocksuck', '|piss of|'];

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORDS.includes(metadata?.originalWord ?? ''))
  .addPhrase((phrase) =>
    BLOCKED_PATTERNS.map(parseRawPattern).reduce((builder, pattern) => builder.addPattern(pattern), phrase),
  )
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
});

/** Whether `text` holds an English slur or obscenity, also in leetspeak or look-alike letters. */
export function containsProfanity(text: string): boolean {
  return matcher.hasMatch(text);
}
