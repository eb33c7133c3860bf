import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import Row from '../common/Row';
import NumberField from './NumberField';

/** The `low` and `high` fields of a target range, at `prefix` in the form's values. */
export default function TargetBoundFields({ control, prefix = '' }) {
  const { t } = useLocale();
  return (
    <Row align="flex-start" gap="md">
      {['low', 'high'].map(bound => (
        <NumberField
          key={bound}
          control={control}
          name={`${prefix}${bound}`}
          // Changing `low` can resolve the error that is shown on `high`.
          rules={{ deps: `${prefix}high` }}
          label={t(`target.${bound}`)}
          variant="title"
          style={styles.field}
          inputStyle={styles.input}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { textAlign: 'center' },
});
