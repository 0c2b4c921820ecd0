import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenFrame, useHeaderOptions } from '../../navigation/screen-frame';
import { QueueScreen } from '../queue/queue-screen';
import { CreateCompanyScreen } from './create-company-screen';

const Stack = createNativeStackNavigator();

/** The screens of a signed-in user who belongs to no company. */
export function OnboardingNavigator() {
  return (
    <Stack.Navigator
      screenOptions={useHeaderOptions()}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} options={{ title: 'New company' }} />
      <Stack.Screen name="Queue" component={QueueScreen} options={{ title: 'Unsent items' }} />
    </Stack.Navigator>
  );
}
