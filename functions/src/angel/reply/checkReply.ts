import { CRISIS_REPLY, REFERRAL_REPLY } from '@ambo/core/angel/fixedReplies';
import type { ReplyContent } from '@ambo/core/angel/message';
import type { ReferenceEntry } from '@ambo/core/angel/reference';
import { AppError } from '@ambo/core/common/errors';
import { CRISIS_MARKER } from './buildPrompt';
import { claimsSacredRole } from './claimsSacredRole';
import { findCitations } from './findCitations';
import { matchCitation, type SuppliedCitation } from './matchCitation';
import { splitSentences } from './splitSentences';

const MAX_REPLY_LENGTH = 2000;

const ASIDE = /[ \t]*(\[[^\]]*\]|\([^()]*\))/g;
/** A parenthesis such as "(1030)" or "(Nostra Aetate 4)", but not the "(1)" to "(10)" of a list. */
const NUMBERED_SOURCE = /^\((?!(?:\d|10)\))(?:(?:see|cf\.) )?(?:[A-Z][^()]*)?[\d\s,–-]*\d\)$/;

function removeMarkup(completion: string): string {
  return completion
    .replace(/<think>[^]*?<\/think>/g, '')
    .replace(/^[ \t]*[*-] /gm, '• ')
    .replace(/^#+ |[*_`]|\r/gm, '');
}

/** Citations in brackets leave the text: the supplied ones return as chips. */
function removeCitationAsides(text: string): string {
  return text.replace(ASIDE, (match, aside: string) =>
    aside.startsWith('[') || NUMBERED_SOURCE.test(aside) || findCitations(aside).length > 0 ? '' : match,
  );
}

function hasOnlySuppliedCitations(sentence: string, entries: ReferenceEntry[]): boolean {
  return findCitations(sentence).every((citation) => matchCitation(citation, entries));
}

/** A sentence that rests on an unsupplied source in its own wording is removed whole. */
function removeUnsuppliedCitations(text: string, entries: ReferenceEntry[]): string {
  return removeCitationAsides(text)
    .split(/\n+/)
    .map((paragraph) =>
      splitSentences(paragraph)
        .filter((sentence) => hasOnlySuppliedCitations(sentence, entries))
        .join(' ')
        .replace(/[,;]+(?=[.!?]|$)/g, '')
        .trim(),
    )
    .filter((paragraph) => /\p{L}/u.test(paragraph) && !/^(sources?|references?):?\.?$/i.test(paragraph))
    .join('\n\n');
}

function getLabels(citations: SuppliedCitation[], source: SuppliedCitation['source']): string[] {
  return [...new Set(citations.filter((citation) => citation.source === source).map(({ label }) => label))];
}

/** The lesson of the most cited entry. A tie goes to the entry that was retrieved first. */
function findRelatedLessonId(citations: SuppliedCitation[], entries: ReferenceEntry[]): string | null {
  if (citations.length === 0) return null;
  const counts = entries.map(
    (entry) => citations.filter((citation) => citation.entries.includes(entry)).length,
  );
  return entries[counts.indexOf(Math.max(...counts))]?.lessonId ?? null;
}

/** Turns a completion into what the user may see. Throws `angel-unavailable` if nothing is usable. */
export function checkReply(completion: string, entries: ReferenceEntry[]): ReplyContent {
  const plainText = removeMarkup(completion);
  if (plainText.includes(CRISIS_MARKER)) return CRISIS_REPLY;
  const text = removeUnsuppliedCitations(plainText, entries);
  if (claimsSacredRole(plainText) || claimsSacredRole(text)) return REFERRAL_REPLY;
  if (text.length === 0 || text.length > MAX_REPLY_LENGTH) {
    throw new AppError(
      'angel-unavailable',
      `The reply length ${text.length} is outside 1-${MAX_REPLY_LENGTH}`,
    );
  }
  const citations = findCitations(plainText).flatMap((citation) => matchCitation(citation, entries) ?? []);
  return {
    kind: 'answer',
    text,
    catechism: getLabels(citations, 'catechism'),
    scripture: getLabels(citations, 'scripture'),
    lessonId: findRelatedLessonId(citations, entries),
  };
}
