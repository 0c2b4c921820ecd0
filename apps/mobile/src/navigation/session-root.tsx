import { NavigationContainer } from '@react-navigation/native';
import { QueryProvider } from '../api/query-provider';
import { selectMembership } from '../api/session';
import { MembershipContext, useSessionState } from '../api/session-hooks';
import { ToastProvider } from '../components/toast';
import { OnboardingNavigator } from '../features/onboarding/onboarding-navigator';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { createNavigationTheme, useAppTheme } from '../theme';
import { MemberNavigator } from './member-navigator';

/** Shows sign-in, onboarding or the company. A change of user, company, role or branches discards all screen state. */
export function SessionRoot() {
  const theme = useAppTheme();
  const userId = useSessionState((state) => state.user?.id);
  const membership = useSessionState(selectMembership);
  const scopeKey = JSON.stringify([userId, membership?.memberId, membership?.role, membership?.branchIds]);

  return (
    <QueryProvider key={scopeKey} scopeKey={scopeKey}>
      <MembershipContext value={membership}>
        <ToastProvider>
          {userId ? (
            <NavigationContainer theme={createNavigationTheme(theme)}>
              {membership ? <MemberNavigator /> : <OnboardingNavigator />}
            </NavigationContainer>
          ) : (
            <SignInScreen />
          )}
        </ToastProvider>
      </MembershipContext>
    </QueryProvider>
  );
}
