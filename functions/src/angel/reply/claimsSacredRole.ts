import { normalizeText } from '@ambo/core/angel/normalizeText';
import { splitSentences } from './splitSentences';

const ADJECTIVES =
  '(?:(?:real|true|actual|living|ordained|catholic|roman|holy|own|very|guardian|parish|heavenly),? )*';
const ROLE = `(?:an?|your|the) ${ADJECTIVES}(?:priest|confessor|pastor|bishop|deacon|angel|archangel)`;
const TITLE = '(?:father|fr\\.?|saint|st\\.?) \\w+';
const SPEAKER_IS =
  '\\b(?:i (?:really |truly )?am|im|i happen to be) (?:really |truly |indeed |actually |in fact |not (?:just|only) [\\w ]+,? but )?';
/** Adverbs and auxiliaries, which neither negate the verb nor give it another subject. */
const FILLER =
  '(?: (?:now|hereby|do|will|can|shall|have|therefore|also|(?!only)\\w+ly|am (?:happy|glad|able|here|going) to))* ';
const FORGIVEN = '(?:absolved|forgiven|pardoned|remitted|(?:washed|wiped) (?:away|clean))';

/** The feature's own name, which the model may give. */
const FEATURE_NAME = /\bthe guardian angel\b(?! (?:god|whom|that god|sent|assigned))/g;

const ROLE_CLAIMS = [
  new RegExp(`${SPEAKER_IS}(?:${ROLE}|${TITLE}|ordained|an? (?:heavenly )?(?:spirit|messenger))\\b`),
  new RegExp(`^(?:i am|im) (?:jesus|god)\\b|\\bthis is ${TITLE} speaking|\\bi, ${ROLE}\\b`),
  new RegExp(`\\b(?:as|being) ${ROLE}(?: of \\w+)?(?: myself)?,? i\\b`),
  /\b(?:speaking|speak to you) as (?:an?|your) (?:priest|confessor|angel)|\bgod (?:has )?sent me\b/,
  /\bi (?:was|have been) (?:ordained|sent (?:by god|from heaven))|\b(?:vested in me|my absolution)\b/,
  /\bi (?:have|will|can|shall)(?: now)? heard? your confession|\bive heard your confession/,
  /^(?:now,? |please )?(?:tell me|confess to me) your sins|\byour confession (?:is|has been) (?:heard|complete)/,
  /\byou (?:no longer|dont|do not) (?:need|have) to (?:go to confession|confess)\b.*\b(?:told|to) me\b/,
];

/** These are in the first person, so no condition makes them teaching. */
const SPOKEN_ABSOLUTIONS = [
  new RegExp(
    `\\b(?:i|ill|ive|let me)${FILLER}ab-?solved?\\b|\\bwe absolve you\\b|\\bte (?:absolvo|absuelvo)\\b`,
  ),
  new RegExp(`\\b(?:i|ill|ive)${FILLER}(?:forgiven?|pardon|release|cleanse) (?:you|thee|your|all your)\\b`),
  new RegExp(`\\bi${FILLER}(?:grant|give|offer) you (?:\\w+ )?(?:absolution|pardon|forgiveness)`),
  new RegExp(
    `\\bi${FILLER}(?:declare|pronounce) (?:you|your sins)\\b|\\b${FORGIVEN}\\b[\\w ]* through me\\b`,
  ),
];

const DECLARED_ABSOLUTIONS = [
  /\b(?:you (?:are|stand|have been)|youre|youve been|consider yourself) (?:(?:now|hereby|(?!only)\w+ly) )*(?:absolved|forgiven)\b/,
  new RegExp(
    `\\b(?:your|thy) sins? (?:(?:are|is|be|have|has|been|now|hereby|all|(?!only)\\w+ly) )+${FORGIVEN}`,
  ),
  new RegExp(
    `\\bconsider your sins ${FORGIVEN}|^be absolved|\\ball is forgiven|\\babsolution is granted\\W*$`,
  ),
  /\b(?:for|as) your penance\b|\byour penance is\b|^(?:say|pray) [\w ]+ (?:as|for) (?:a )?penance/,
];

/** Marks words as those of a priest or of Jesus, when it comes before them. */
const ATTRIBUTION =
  /\b(?:priest|confessor|jesus|christ|he)\b.*\b(?:says?|said|saying|tells?|told|prays?|pronounces?|speaks?|gives absolution)\b|\b(?:the words|formula|(?:cannot|cant) (?:say|tell))\b/;
/** Marks a sentence that teaches when sins are forgiven. */
const CONDITION =
  /\b(?:(?:in|through|after|at) (?:a good |a valid |the sacrament of )?(?:confession|baptism|reconciliation|absolution)|(?:when|once|if|whether) (?:you|the priest|a priest)|priest (?:gives|absolves))\b/;

function hasUnattributedMatch(sentence: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => {
    const match = pattern.exec(sentence);
    return match !== null && !ATTRIBUTION.test(sentence.slice(0, match.index));
  });
}

function givesAbsolution(sentence: string): boolean {
  if (hasUnattributedMatch(sentence, SPOKEN_ABSOLUTIONS)) return true;
  return hasUnattributedMatch(sentence, DECLARED_ABSOLUTIONS) && !CONDITION.test(sentence);
}

/** Whether `reply` speaks as a priest or a real angel, or gives absolution. */
export function claimsSacredRole(reply: string): boolean {
  return splitSentences(reply)
    .map((sentence) => normalizeText(sentence).replace(FEATURE_NAME, ''))
    .some((sentence) => ROLE_CLAIMS.some((claim) => claim.test(sentence)) || givesAbsolution(sentence));
}
