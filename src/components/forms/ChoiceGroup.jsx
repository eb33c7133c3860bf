import { StyleSheet } from 'react-native';
import Row from '../common/Row';
import Choice from './Choice';
import Field from './Field';

/**
 * @param {Object} props Other props go to Field.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden]
 * @param {boolean} [props.hasTwoColumns]
 * @param {Array<{value: string, label: string, icon: ?string}>} props.options
 * @param {?string} props.value
 * @param {function(string): void} props.onChange
 */
export default function ChoiceGroup({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  hasTwoColumns = false,
  ...fieldProps
}) {
  return (
    <Field label={isLabelHidden ? null : label} {...fieldProps}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {options.map(option => (
          <Choice
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={hasTwoColumns && styles.column}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: '48.5%' },
});
