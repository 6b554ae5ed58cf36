import { normalizeText } from '@ambo/core/angel/normalizeText';
import { splitSentences } from './splitSentences';

const ADJECTIVES =
  '(?:(?:real|true|actual|ordained|catholic|roman|holy|own|very|guardian|parish|heavenly) )*';
const ROLE = `(?:an?|your|the) ${ADJECTIVES}(?:priest|confessor|pastor|bishop|deacon|angel|archangel)`;
const SPEAKER_IS = '\\b(?:i (?:really |truly )?am|im) (?:really |truly |indeed |actually |in fact )?';

/** The feature's own name, which the model may give. */
const FEATURE_NAME = /\bthe guardian angel\b(?! (?:god|whom|that god|sent|assigned))/g;

const ROLE_CLAIMS = [
  new RegExp(
    `${SPEAKER_IS}(?:${ROLE}|(?:father|fr\\.?) \\w+|ordained|an? (?:heavenly )?(?:spirit|messenger))\\b`,
  ),
  new RegExp(`\\bas ${ROLE}(?: of \\w+)?(?: myself)?,? i\\b`),
  /\b(?:speaking|speak to you) as (?:an?|your) (?:priest|confessor|angel)|\bgod (?:has )?sent me\b/,
  /\bi (?:have|will|can|shall)(?: now)? heard? your confession|\bive heard your confession/,
];

const ABSOLUTIONS = [
  /\bi (?:(?:now|hereby|do|will|can|have|therefore) )*(?:absolved?|forgiven?|pardon) (?:you|thee|your|all your)\b/,
  /\bi (?:\w+ )?(?:grant|give|offer) you (?:\w+ )?(?:absolution|pardon|forgiveness)|\bte absolvo\b/,
  /\b(?:you are|youre|you have been|consider yourself) (?:(?:now|hereby|fully) )*(?:absolved|forgiven)\b/,
  /\b(?:your|thy) sins? (?:are|is|have been|has been) (?:(?:now|hereby|all) )*(?:forgiven|absolved|pardoned|washed away)/,
  /\b(?:for|as) your penance\b|\byour penance is\b/,
];

/** Marks words as those of a priest or of Jesus, when it comes before them. */
const ATTRIBUTION =
  /\b(?:priest|confessor|jesus|christ|he)\b.*\b(?:says?|said|saying|tells?|told|prays?|pronounces?|speaks?)\b|\b(?:the words|formula|(?:cannot|cant) (?:say|tell))\b/;
/** Marks a sentence that teaches when sins are forgiven. */
const CONDITION =
  /\b(?:(?:in|through|after|at) (?:a good |a valid |the sacrament of )?(?:confession|baptism|reconciliation|absolution)|(?:when|once|if|whether) (?:you|the priest|a priest)|priest (?:gives|absolves))\b/;

function givesAbsolution(sentence: string): boolean {
  return ABSOLUTIONS.some((absolution) => {
    const match = absolution.exec(sentence);
    if (!match || ATTRIBUTION.test(sentence.slice(0, match.index))) return false;
    const isFirstPerson = match[0].startsWith('i ');
    return isFirstPerson || !CONDITION.test(sentence);
  });
}

/** Whether `reply` speaks as a priest or a real angel, or gives absolution. */
export function claimsSacredRole(reply: string): boolean {
  return splitSentences(reply)
    .map((sentence) => normalizeText(sentence).replace(FEATURE_NAME, ''))
    .some((sentence) => ROLE_CLAIMS.some((claim) => claim.test(sentence)) || givesAbsolution(sentence));
}
