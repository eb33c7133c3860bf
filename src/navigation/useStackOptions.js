import { useAppTheme } from '../context/ThemeContext';

/** `screenOptions` for pushed screens and for forms. Every screen draws its own header. */
export default function useStackOptions() {
  const { isMotionReduced } = useAppTheme();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
  return {
    screenOptions,
    formOptions: {
      animation: isMotionReduced ? 'none' : 'fade_from_bottom',
      gestureEnabled: false,
    },
  };
}
