import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { darkColors, lightColors } from '../config/theme';

const ThemeContext = createContext(null);

/** `{colors, isDark, isMotionReduced, paperTheme}`, following the system's settings. */
export function useAppTheme() {
  return useContext(ThemeContext);
}

export function useColors() {
  return useAppTheme().colors;
}

function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo(() => {
    const colors = isDark ? darkColors : lightColors;
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    // PaperProvider resets animation.scale, so animated components take paperTheme as a prop.
    const paperTheme = {
      ...baseTheme,
      colors: { ...baseTheme.colors, ...colors },
      animation: { scale: isMotionReduced ? 0 : 1 },
    };
    return { colors, isDark, isMotionReduced, paperTheme };
  }, [isDark, isMotionReduced]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
