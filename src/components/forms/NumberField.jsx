import { DECIMAL_INPUT_PROPS } from './BareInput';
import TextField from './TextField';

/** A TextField with the decimal keypad. Its value stays text until the schema parses it. */
export default function NumberField(props) {
  return <TextField {...DECIMAL_INPUT_PROPS} {...props} />;
}
