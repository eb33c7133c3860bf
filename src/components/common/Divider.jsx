import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';

export default function Divider({ style }) {
  const colors = useColors();
  return (
    <View
      style={[styles.divider, { backgroundColor: colors.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
