import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSessionState } from '../../api/session-hooks';
import { ScreenFrame } from '../../navigation/screen-frame';
import { useHeaderOptions } from '../../navigation/use-header-options';
import { QueueScreen } from '../queue/queue-screen';
import { CompanyListScreen } from './company-list-screen';
import { CreateCompanyScreen } from './create-company-screen';

const Stack = createNativeStackNavigator();

/** The screens of a signed-in user who belongs to no company. */
export function OnboardingNavigator() {
  const startsWithCreation = useSessionState(({ user }) => user?.canCreateCompany && user.invitations.length === 0);
  return (
    <Stack.Navigator
      initialRouteName={startsWithCreation ? 'CreateCompany' : 'CompanyList'}
      screenOptions={useHeaderOptions()}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Stack.Screen name="CompanyList" component={CompanyListScreen} options={{ title: 'Join a company' }} />
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} options={{ title: 'New company' }} />
      <Stack.Screen name="Queue" component={QueueScreen} options={{ title: 'Unsent items' }} />
    </Stack.Navigator>
  );
}
