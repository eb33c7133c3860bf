import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { fonts } from '../config/theme';
import { useAppTheme } from '../context/ThemeContext';

const NAVIGATION_FONTS = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export default function ThemedNavigationContainer(props) {
  const { colors, isDark } = useAppTheme();
  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.high,
      },
    }),
    [colors, isDark],
  );

  return <NavigationContainer theme={theme} {...props} />;
}
