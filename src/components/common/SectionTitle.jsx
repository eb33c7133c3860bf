import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';

export default function SectionTitle({ title }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingBottom: 6 },
});
