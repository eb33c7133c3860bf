import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayContext = createContext(null);

/** Hides the screens from screen readers for as long as the calling component is mounted. */
export function useOverlay() {
  const registerOverlay = useContext(OverlayContext);
  useEffect(registerOverlay, [registerOverlay]);
}

/** Hosts the dialogs. Paper's modals do not confine TalkBack to themselves, so this does. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
