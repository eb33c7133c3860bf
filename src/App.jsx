import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ClockProvider } from './context/ClockContext';
import { ConfirmProvider } from './context/ConfirmContext';
import { LocaleProvider } from './context/LocaleContext';
import { OverlayProvider } from './context/OverlayContext';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider, useAppTheme } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import RenderErrorBoundary from './screens/startup/RenderErrorBoundary';
import StartupGate from './screens/startup/StartupGate';

function ThemedStatusBar() {
  const { isDark } = useAppTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

/**
 * Dialogs render in OverlayProvider's portal, so the providers that they use are outside it.
 *
 * @param {Object} props
 * @param {Object} props.services The device capabilities; see docs/architecture.md.
 */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <LocaleProvider>
            <ClockProvider>
              <ThemeProvider>
                <ThemedStatusBar />
                <OverlayProvider>
                  <ToastProvider>
                    <ConfirmProvider>
                      <RenderErrorBoundary>
                        <StartupGate />
                      </RenderErrorBoundary>
                    </ConfirmProvider>
                  </ToastProvider>
                </OverlayProvider>
              </ThemeProvider>
            </ClockProvider>
          </LocaleProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
