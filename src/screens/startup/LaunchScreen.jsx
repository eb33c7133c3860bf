import { StyleSheet, View } from 'react-native';
import Logo from '../../components/common/Logo';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';

/** Looks like the native launch screen, so that the change from one to the other is invisible. */
export default function LaunchScreen() {
  const { t } = useLocale();
  const colors = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('startup.loading')}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
