import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { CartProvider } from '../features/sales/cart-provider';
import { InterruptedSaleSheet } from '../features/sales/interrupted-sale-sheet';
import { features } from './features';
import { ScreenFrame } from './screen-frame';
import { TabNavigator } from './tab-navigator';
import { useHeaderOptions } from './use-header-options';

const Stack = createNativeStackNavigator();

// Each feature's own type has already matched its components with their params.
const screens = features.flatMap(
  (feature) => Object.entries(feature.screens) as [string, { title: string; component: ComponentType }][],
);

export function MemberNavigator() {
  return (
    <CartProvider>
      <Stack.Navigator screenOptions={useHeaderOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: 'Home' }} />
        <Stack.Group screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}>
          {screens.map(([name, { title, component }]) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <InterruptedSaleSheet />
    </CartProvider>
  );
}
