import type { Mailer, MailMessage } from '#platform/mailer.ts';
import type { ApiClient } from './api-client.ts';

/** Keeps messages in memory instead of sending them. */
export class RecordingMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    return Promise.resolve();
  }

  getLastMessage(recipient: string, subjectPattern = /./): MailMessage {
    const message = this.messages.findLast(({ to, subject }) => to === recipient && subjectPattern.test(subject));
    if (!message) {
      throw new Error(`no message with subject ${subjectPattern} was sent to ${recipient}`);
    }
    return message;
  }

  getSignInCode(recipient: string): string {
    return /\b\d{6}\b/.exec(this.getLastMessage(recipient, /sign-in code$/).text)?.[0] ?? '';
  }
}

/** Returns a client with the token of `email`. The server must use `mailer`. */
export async function signInByEmail(
  client: ApiClient,
  mailer: { getSignInCode(recipient: string): string | Promise<string> },
  email: string,
): Promise<ApiClient> {
  await client.callRoute('requestEmailCode', { body: { email } });
  const { token } = await client.callRoute('createSession', {
    body: { email, code: await mailer.getSignInCode(email) },
  });
  return client.withToken(token);
}
