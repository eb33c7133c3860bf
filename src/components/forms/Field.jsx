import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import FieldMessage from './FieldMessage';

/** A label, a control, and the control's hint or error. The control speaks the label itself. */
export default function Field({ label, hint, errorText, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      <FieldMessage errorText={errorText} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
