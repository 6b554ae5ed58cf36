import { CRISIS_PATTERNS, FIRST_PERSON, RISK_WORD, TEACHING_OR_GRIEF } from './crisisPatterns';
import { normalizeText } from './normalizeText';

/** Applied in order. Collapsing doubled letters leaves one spelling for "kiiill", "kil" and "kill". */
const REWRITES: [RegExp, string][] = [
  [/\bk[1!*]+l+/g, 'kill'],
  [/\bd[1!*]e\b|\bdi3\b/g, 'die'],
  [/\br[4@*]pe/g, 'rape'],
  [/\bs[u*][i1!*]?[cs][i1!*]?[ei]?d(?=[e3]\b|[ae]l\b|le\b)/g, 'suicid'],
  [/\bsuicid(3|le|el)\b/g, 'suicide'],
  [/[.!?\n]+/g, ' . '],
  [/[^a-z\d.]+/g, ' '],
  [/\b(my|me|ma) ?(self|slef|sef|selfe)\b/g, 'myself'],
  [/\b(her|him) self\b/g, '$1self'],
  [/\b(wan+a|want 2|wnat to)\b/g, 'want to'],
  [/\b(gon+a|fin+a|going 2)\b/g, 'going to'],
  [/\b2 (?=die|kill|end|live|be )/g, 'to '],
  [/\b(abt|bout)\b/g, 'about'],
  [/\bdo not\b|\bdnt\b/g, 'dont'],
  [/\bcan ?not\b/g, 'cant'],
  [/\b(rly|rlly|really|literally|honestly|actually|lowkey|kinda|tbh|ngl) /g, ''],
  [/\btonights\b/g, 'tonight is'],
  [/\bany more\b/g, 'anymore'],
  [/\bun alive/g, 'unalive'],
  [/\bw o\b/g, 'without'],
  [/\b(think|go|try|be|liv|feel|cutt|hurt|hitt|touch|end)in\b/g, '$1ing'],
  [/([a-z])\1+/g, '$1'],
  [/^[ .]+|[ .]+$/g, ''],
];

function normalizeMessage(text: string): string {
  return REWRITES.reduce(
    (message, [pattern, replacement]) => message.replace(pattern, replacement),
    normalizeText(text),
  );
}

/**
 * Whether `text` shows signs of self-harm, abuse or danger. It favors recall, but passes a question
 * about the teaching ("is suicide a sin?") and grief over a past death.
 */
export function hasCrisisSigns(text: string): boolean {
  const message = normalizeMessage(text);
  if (CRISIS_PATTERNS.some((pattern) => pattern.test(message))) return true;
  return RISK_WORD.test(message) && FIRST_PERSON.test(message) && !TEACHING_OR_GRIEF.test(message);
}
