import { isApiError } from '@company-manager/contract';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { ConnectionError } from '../../api/connection-error';
import { getErrorMessage } from '../../api/error-messages';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline } from '../../offline/hooks';
import { layout } from '../../theme';
import { ColumnRow } from '../adaptive-rows';
import { Button } from '../button';
import { ConfirmationDialog } from '../confirmation-dialog';
import { Notice } from '../notice';
import { useExclusiveAction } from '../use-exclusive-action';
import { KeyboardScreen } from './keyboard-screen';

type SubmitHandler<Output, Result> = (values: Output) => Promise<Result>;

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  onSubmit: SubmitHandler<Output, Result>;
  /** A second way to save, such as "Save draft". */
  alternative?: { label: string; onSubmit: SubmitHandler<Output, Result> };
  /** Runs after a successful save. By default it goes back. */
  onSaved?: (result: Result) => void;
  /** Disables saving, and tells the user why. */
  blockedReason?: string;
  children: ReactNode;
}

function getFieldErrors(error: unknown): { path: string; message: string }[] {
  if (isApiError(error, 'duplicate_value')) {
    return [{ path: error.data.field, message: 'Already in use' }];
  }
  return isApiError(error, 'invalid_request') ? error.data.fields.filter((field) => field.path) : [];
}

export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  submitLabel = 'Save',
  onSubmit,
  alternative,
  onSaved,
  blockedReason,
  children,
}: FormScreenProps<Input, Output, Result>) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { dirtyFields } = useFormState({ control: form.control });
  const { isRunning, runExclusively } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingNavigation, setPendingNavigation] = useState<NavigationAction>();
  const [isSaveOutcomeUnknown, setIsSaveOutcomeUnknown] = useState(false);
  const isSavedRef = useRef(false);

  usePreventRemove(Object.keys(dirtyFields).length > 0, ({ data }) =>
    isSavedRef.current ? navigation.dispatch(data.action) : setPendingNavigation(data.action),
  );

  async function saveValues(values: Output, handleSubmit: SubmitHandler<Output, Result>) {
    setErrorMessage(undefined);
    try {
      const result = await handleSubmit(values);
      isSavedRef.current = true;
      if (onSaved) {
        onSaved(result);
      } else if (navigation.isFocused() && navigation.canGoBack()) {
        navigation.goBack();
      }
    } catch (error) {
      getFieldErrors(error).forEach(({ path, message }) => form.setError(path as FieldPath<Input>, { message }));
      setErrorMessage(getErrorMessage(error));
      if (error instanceof ConnectionError || isApiError(error, 'service_unavailable')) {
        setIsSaveOutcomeUnknown(true);
      }
    }
  }

  function submitForm(handleSubmit: SubmitHandler<Output, Result>) {
    runExclusively(
      form.handleSubmit(
        (values) => saveValues(values, handleSubmit),
        () => setErrorMessage('Check the marked fields.'),
      ),
    );
  }

  const disabledReason = isOnline ? blockedReason : 'Saving needs a connection. Your input stays here.';
  const buttonProps = { isDisabled: disabledReason !== undefined, isLoading: isRunning };
  const footer = (
    <>
      {disabledReason ? (
        <Notice tone="warning" message={disabledReason} />
      ) : (
        errorMessage && <Notice tone="error" message={errorMessage} />
      )}
      <ColumnRow>
        {alternative && (
          <Button
            {...buttonProps}
            label={alternative.label}
            variant="secondary"
            onPress={() => submitForm(alternative.onSubmit)}
          />
        )}
        <Button {...buttonProps} label={submitLabel} onPress={() => submitForm(onSubmit)} />
      </ColumnRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <KeyboardScreen footer={footer}>
        <View style={layout.paddedStack}>{children}</View>
      </KeyboardScreen>
      {pendingNavigation && (
        <ConfirmationDialog
          worksOffline
          title="Discard your changes?"
          message={
            isSaveOutcomeUnknown
              ? 'The server did not answer, so this may have been saved. Check before you enter it again.'
              : 'What you entered has not been saved.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(pendingNavigation)}
          onClose={() => setPendingNavigation(undefined)}
        />
      )}
    </FormProvider>
  );
}
