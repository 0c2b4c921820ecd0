import { emailSchema, isApiError, sessionInputSchema } from '@company-manager/contract';
import { useState } from 'react';
import * as v from 'valibot';
import { getErrorMessage } from '../../api/error-messages';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import { PasskeyUnavailableError } from '../../device/passkeys';
import { useServices } from '../../services/context';
import { getPasskeyCredential } from './passkey-credentials';

const serverUrlSchema = v.pipe(
  v.string("Enter your company's server address"),
  v.transform((text) => text.trim().replace(/\/+$/, '')),
  v.transform((text) => (text.includes('://') ? text : `https://${text}`)),
  v.regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, 'Enter an address such as https://manager.example.com'),
);

const emailStepSchema = v.object({ serverUrl: serverUrlSchema, email: emailSchema });
const codeStepSchema = v.pick(sessionInputSchema, ['code']);

function getSignInErrorMessage(error: unknown): string {
  if (error instanceof PasskeyUnavailableError) {
    return 'This phone has no passkey for this server. Sign in with an email code, then add one in Settings.';
  }
  const isUserError = isApiError(error) && error.status < 500 && error.status !== 404;
  return isUserError
    ? getErrorMessage(error)
    : 'Sign-in unavailable, retry. Check your connection and the server address.';
}

export function useSignIn() {
  const services = useServices();
  const { api, session, adapters } = services;
  const emailForm = useSchemaForm(emailStepSchema, { serverUrl: session.store.getState().serverUrl });
  const codeForm = useSchemaForm(codeStepSchema, {});
  const [recipient, setRecipient] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isRunning, runExclusively } = useExclusiveAction();

  function runStep(step: () => Promise<void>) {
    setErrorMessage(undefined);
    runExclusively(() => step().catch((error: unknown) => setErrorMessage(getSignInErrorMessage(error))));
  }

  const requestCode = emailForm.handleSubmit(async ({ serverUrl, email }) => {
    await session.setServerUrl(serverUrl);
    await api.callRoute('requestEmailCode', { body: { email } });
    codeForm.reset();
    setRecipient(email);
  });

  const submitCode = codeForm.handleSubmit(async ({ code }) => {
    const { token } = await api.callRoute('createSession', {
      body: { email: recipient ?? '', code, deviceName: adapters.deviceName },
    });
    await session.signIn(token);
  });

  async function signInWithPasskey() {
    emailForm.clearErrors('email');
    if (!(await emailForm.trigger('serverUrl'))) {
      return;
    }
    await session.setServerUrl(v.parse(serverUrlSchema, emailForm.getValues('serverUrl')));
    const credential = await getPasskeyCredential(services);
    if (credential) {
      const { token } = await api.callRoute('createPasskeySession', {
        body: { credential, deviceName: adapters.deviceName },
      });
      await session.signIn(token);
    }
  }

  return {
    emailForm,
    codeForm,
    /** The address that a code was sent to. */
    recipient,
    errorMessage,
    isRunning,
    requestCode: () => runStep(requestCode),
    submitCode: () => runStep(submitCode),
    signInWithPasskey: () => runStep(signInWithPasskey),
    changeEmail: () => {
      setRecipient(undefined);
      setErrorMessage(undefined);
    },
  };
}
