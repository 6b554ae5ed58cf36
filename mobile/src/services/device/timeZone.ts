/** The phone's IANA zone name. Only the server computes with it. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
