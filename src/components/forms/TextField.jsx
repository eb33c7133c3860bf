import useFieldController from '../../hooks/useFieldController';
import TextBox from './TextBox';

/** A TextBox bound to the form field `name`. */
export default function TextField({ control, name, rules, ...boxProps }) {
  const { field, errorText } = useFieldController(control, name, rules);
  return (
    <TextBox
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={errorText}
      {...boxProps}
    />
  );
}
