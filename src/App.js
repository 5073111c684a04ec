import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { DialogProvider } from './components/common/DialogProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { RecoveryScreen } from './components/common/RecoveryScreen';
import { AdaptersContext, useAdapters } from './hooks/useAdapters';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store';
import { startApp } from './store/thunks/session';
import { ThemeContext, THEMES } from './theme';

function ThemeProvider({ children }) {
  const preference = useSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

function AppContent() {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.auth.status);
  const { hideSplashScreen } = useAdapters();

  useEffect(() => {
    if (status === 'starting') {
      dispatch(startApp());
    } else {
      hideSplashScreen?.();
    }
  }, [dispatch, status, hideSplashScreen]);

  if (status === 'startFailed') {
    return (
      <RecoveryScreen
        title="Outlap can’t open its data"
        message="The phone’s secure storage isn’t available right now. Nothing was erased. Unlock the phone and try again."
        onRetry={() => dispatch(startApp())}
      />
    );
  }
  return (
    status !== 'starting' && (
      <ErrorBoundary Fallback={RecoveryScreen}>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
      </ErrorBoundary>
    )
  );
}

/** Returns the root component. `adapters` connect it to the device (see device/index.js). */
export function createApp(adapters, store = createAppStore(adapters)) {
  return function App() {
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <AdaptersContext value={adapters}>
          <Provider store={store}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <AppContent />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </Provider>
        </AdaptersContext>
      </GestureHandlerRootView>
    );
  };
}
