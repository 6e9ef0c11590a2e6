export const CODE_PLACEHOLDER = '{code}';

export function buildJoinUrl(apiUrl: string, code: string): string {
  return `${apiUrl}/join/${code}`;
}

/** Fills every placeholder of `templateBody`, and appends the link to the join page. */
export function buildInviteMessage(
  templateBody: string,
  code: string,
  apiUrl: string,
): string {
  const text = templateBody.replaceAll(CODE_PLACEHOLDER, code);
  return `${text}\n${buildJoinUrl(apiUrl, code)}`.trim();
}
