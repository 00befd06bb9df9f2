interface InboxMessage {
  subject: string;
}

/**
 * Returns the sign-in code of the newest message to `email` in the development inbox.
 * The message is there as soon as POST /auth/request-code has answered.
 */
export async function readLatestCode(inboxUrl: string, email: string): Promise<string> {
  const query = new URLSearchParams({ 'to.address': email.trim().toLowerCase() });
  const response = await fetch(new URL(`/api/email?${query}`, inboxUrl).href);
  if (!response.ok) {
    throw new Error(`readLatestCode: inboxUrl "${inboxUrl}" answered ${response.status}`);
  }
  const messages = (await response.json()) as InboxMessage[];
  const code = messages.at(-1)?.subject.match(/\b\d{8}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`readLatestCode: no sign-in code for email "${email}" in the inbox`);
  }
  return code;
}
