import type { TestApi } from './testApi';

/** Asks for a sign-in code and reads it from the mail. */
export async function mailedCode(api: TestApi, email: string): Promise<string> {
  const { status } = await api.nobody.post('/auth/code', { email });
  const code = /\d{6}/.exec(api.mails.at(-1)?.subject ?? '')?.[0];
  if (status !== 202 || !code) throw new Error(`No code was mailed (${status})`);
  return code;
}
