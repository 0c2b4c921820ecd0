import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from './components/states';
import type { DeviceAdapters } from './device/adapters';
import { SessionRoot } from './navigation/session-root';
import { ServicesProvider } from './services/services-provider';
import { darkTheme, lightTheme } from './theme';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your unsent sales and clock events are safe on this phone."
      actions={[{ label: 'Reopen the app', onPress: () => resetErrorBoundary() }]}
    />
  );
}

export function App({ adapters }: { adapters: DeviceAdapters }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <StatusBar style="light" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <ServicesProvider adapters={adapters}>
                <SessionRoot />
              </ServicesProvider>
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
