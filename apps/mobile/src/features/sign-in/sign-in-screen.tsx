import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { ColumnRow } from '../../components/adaptive-rows';
import { Button } from '../../components/button';
import { TextField } from '../../components/form/fields';
import { KeyboardScreen } from '../../components/form/keyboard-screen';
import { EMAIL_INPUT_PROPS } from '../../components/form/text-input';
import { Notice } from '../../components/notice';
import { layout, MAX_HEADING_FONT_SCALE, spacing, useAppTheme } from '../../theme';
import { UnsentItemsNotice } from '../queue/unsent-items-notice';
import { useSignIn } from './use-sign-in';

type StepProps = { signIn: ReturnType<typeof useSignIn> };

function BrandHeader() {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.brandHeader, { backgroundColor: colors.header }]}>
      <Image source={logo} style={styles.logo} />
      <Text
        role="heading"
        variant="displaySmall"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={{ color: colors.onHeader }}
      >
        Company Manager
      </Text>
      <Text variant="bodyLarge" style={{ color: colors.onHeaderVariant }}>
        Sales, stock, staff and books for every branch.
      </Text>
    </View>
  );
}

function EmailStep({ signIn }: StepProps) {
  const { control } = signIn.emailForm;
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        hint="We email you a code. There is no password."
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        onSubmitEditing={signIn.requestCode}
      />
      <TextField
        control={control}
        name="serverUrl"
        label="Server address"
        hint="Your company runs its own server. Your invitation names it."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

function CodeStep({ signIn }: StepProps) {
  return (
    <>
      <TextField
        control={signIn.codeForm.control}
        name="code"
        label="6-digit code"
        hint={`Sent to ${signIn.recipient}. It is valid for 10 minutes.`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn.submitCode}
      />
      <ColumnRow>
        <Button label="Send a new code" variant="text" onPress={signIn.requestCode} />
        <Button label="Change email" variant="text" onPress={signIn.changeEmail} />
      </ColumnRow>
    </>
  );
}

export function SignInScreen() {
  const signIn = useSignIn();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const footer = (
    <>
      {signIn.errorMessage && <Notice tone="error" message={signIn.errorMessage} />}
      <Button
        label={signIn.recipient ? 'Sign in' : 'Email me a code'}
        isLoading={signIn.isRunning}
        onPress={signIn.recipient ? signIn.submitCode : signIn.requestCode}
      />
      {!signIn.recipient && (
        <Button
          label="Use a passkey"
          icon="fingerprint"
          variant="text"
          isDisabled={signIn.isRunning}
          onPress={signIn.signInWithPasskey}
        />
      )}
    </>
  );

  return (
    <View style={[layout.fill, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <KeyboardScreen footer={footer}>
        <BrandHeader />
        <View style={layout.paddedStack}>
          <UnsentItemsNotice />
          {signIn.recipient ? <CodeStep signIn={signIn} /> : <EmailStep signIn={signIn} />}
        </View>
      </KeyboardScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  brandHeader: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  // The image has a transparent margin for Android's adaptive icon.
  logo: { width: 120, height: 120, marginLeft: -32, marginBottom: -spacing.lg },
});
