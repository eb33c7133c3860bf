import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** A ListRow that is one switch as a whole. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}
