import Row from '../common/Row';
import Choice from './Choice';
import Field from './Field';

/**
 * @param {Object} props Other props go to Field.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden]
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
  choiceStyle,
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
            style={choiceStyle}
          />
        ))}
      </Row>
    </Field>
  );
}
