import type { Job } from '#platform/jobs/job.ts';

export const sendInvitationJob: Job = {
  name: 'send_invitation',
  run: (job) =>
    job.runTransaction(async ({ transaction, company, services }) => {
      const { name, email, role, status } = await transaction
        .selectFrom('members')
        .select(['name', 'email', 'role', 'status'])
        .where('id', '=', job.recordId)
        .executeTakeFirstOrThrow();
      if (status !== 'invited' || !email) {
        return;
      }
      await services.mailer.sendMail({
        to: email,
        subject: `Join ${company.name} on Company Manager`,
        text: [
          `Hello ${name},`,
          '',
          `${company.name} has invited you to Company Manager as ${role === 'manager' ? 'a' : 'an'} ${role}. To join:`,
          '',
          '1. Open the Company Manager app on your phone. Your company can tell you where to get it.',
          `2. Enter this server address: ${services.config.PUBLIC_URL}`,
          `3. Sign in with ${email}. We email you a code, so you need no password.`,
          '4. Accept the invitation.',
          '',
          'If you did not expect this, ignore this email.',
        ].join('\n'),
      });
    }),
};
