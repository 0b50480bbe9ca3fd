import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import ErrorBoundary from './components/common/ErrorBoundary';
import ToastHost from './components/common/Toast';
import {ConfirmProvider} from './context/ConfirmContext';
import {PendingActionProvider} from './context/PendingActionContext';
import {ServicesProvider} from './context/ServicesContext';
import {ThemeProvider} from './context/ThemeContext';
import AppNavigator from './navigator/AppNavigator';
import LaunchScreen from './screens/Launch/Launch.screen';
import {useAppStore} from './screens/Launch/useAppStore';

function Shell({themePreference, children}) {
  return (
    <ThemeProvider preference={themePreference}>
      <ConfirmProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </ConfirmProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

function LoadedApp() {
  const themePreference = useSelector(state => state.settings.theme);
  return (
    <Shell themePreference={themePreference}>
      <PendingActionProvider>
        <AppNavigator />
      </PendingActionProvider>
    </Shell>
  );
}

function StoreGate() {
  const {store, error, reload, quarantineCorruptSlices} = useAppStore();
  return store ? (
    <Provider store={store}>
      <LoadedApp />
    </Provider>
  ) : (
    <Shell themePreference="system">
      <LaunchScreen
        error={error}
        onRetry={reload}
        onQuarantine={quarantineCorruptSlices}
      />
    </Shell>
  );
}

/** @param {{services: import('./services/serviceTypes').Services}} props */
export default function App({services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreGate />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
