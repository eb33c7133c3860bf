import { useController } from 'react-hook-form';
import ChoiceGroup from './ChoiceGroup';

/** A ChoiceGroup bound to the form field `name`. */
export default function ChoiceField({ control, name, rules, ...groupProps }) {
  const { field } = useController({ control, name, rules });
  return (
    <ChoiceGroup
      value={field.value}
      onChange={field.onChange}
      {...groupProps}
    />
  );
}
