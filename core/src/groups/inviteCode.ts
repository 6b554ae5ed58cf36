import { z } from 'zod/v3';

/** Omits the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const SEPARATORS = /[\s\p{Pd}\p{Cf}]/gu;
const LINK_PATH = /\/(join|friend)\/([\w-]+)/i;
const WHOLE_LINK_PATH = new RegExp(`^${LINK_PATH.source}/?([?#].*)?$`, 'i');

/** The first segment of an invite link's path: `join` for a group, `friend` for a friend. */
export type InviteKind = 'join' | 'friend';

export interface Invite {
  kind: InviteKind;
  code: string;
}

/** Ignores case, spaces and hyphens. Returns `null` if `input` cannot be a code. */
export function normalizeInviteCode(input: string): string | null {
  const code = input.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** A normalized code. */
export const inviteCodeSchema = z.string().regex(CODE_PATTERN);

/** Splits a code in two for reading aloud: `K7QM 2XWD`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function buildInviteLink(siteUrl: string, { kind, code }: Invite): string {
  return `${siteUrl}/${kind}/${code}`;
}

function matchInvite(text: string, pattern: RegExp): Invite | null {
  const [, kind = '', rawCode = ''] = pattern.exec(text) ?? [];
  const code = normalizeInviteCode(rawCode);
  return code ? { kind: kind.toLowerCase() === 'friend' ? 'friend' : 'join', code } : null;
}

/** For a scanned QR code. Returns `null` unless all of `text` is an invite link under `siteUrl`. */
export function parseInviteLink(siteUrl: string, text: string): Invite | null {
  const link = text.trim();
  if (!link.toLowerCase().startsWith(siteUrl.toLowerCase())) return null;
  return matchInvite(link.slice(siteUrl.length), WHOLE_LINK_PATH);
}

/** For typed or pasted text: a bare code, which gets `defaultKind`, or text that contains a link. */
export function parseInviteInput(input: string, defaultKind: InviteKind): Invite | null {
  const code = normalizeInviteCode(input);
  return code ? { kind: defaultKind, code } : matchInvite(input, LINK_PATH);
}
