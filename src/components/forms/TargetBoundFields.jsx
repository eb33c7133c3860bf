import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import useFieldController from '../../hooks/useFieldController';
import Row, { halfWidth } from '../common/Row';
import { DECIMAL_INPUT_PROPS } from './BareInput';
import Field from './Field';
import TextBox from './TextBox';

/** The `low` and `high` fields of a target range, at `prefix` in the form's values. */
export default function TargetBoundFields({ control, prefix = '' }) {
  const { t } = useLocale();
  // Changing `low` can resolve the error that is reported on `high`.
  const low = useFieldController(control, `${prefix}low`, {
    deps: `${prefix}high`,
  });
  const high = useFieldController(control, `${prefix}high`);

  const renderBound = (label, { field, errorText }) => (
    <TextBox
      {...DECIMAL_INPUT_PROPS}
      ref={field.ref}
      label={label}
      variant="title"
      value={field.value}
      onChangeText={field.onChange}
      hasError={Boolean(errorText)}
      style={halfWidth}
      inputStyle={styles.input}
    />
  );

  // Half the width is too narrow for a message, so it goes below both boxes.
  return (
    <Field errorText={low.errorText ?? high.errorText}>
      <Row gap="md">
        {renderBound(t('target.low'), low)}
        {renderBound(t('target.high'), high)}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
