/** Reads the newest sign-in code that the development server's fake SMS and mail senders hold for `recipient`. */
export async function readLatestCode(serverUrl: string, recipient: string): Promise<string> {
  const response = await fetch(`${serverUrl}/dev/messages?to=${encodeURIComponent(recipient)}`);
  const { items } = (await response.json()) as { items: { text: string }[] };
  const [code] = items.flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? []);
  if (!code) throw new Error(`no sign-in code was sent to ${recipient}`);
  return code;
}
