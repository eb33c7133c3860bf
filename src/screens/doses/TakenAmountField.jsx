import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import AmountStepper from '../../components/forms/AmountStepper';
import FieldMessage from '../../components/forms/FieldMessage';
import { useLocale } from '../../context/LocaleContext';
import useFieldController from '../../hooks/useFieldController';
import useTabletHint from './useTabletHint';

export default function TakenAmountField({ control, onEdit }) {
  const { t } = useLocale();
  const { field, errorText } = useFieldController(control, 'takenMg', {
    onChange: onEdit,
  });
  const tabletHint = useTabletHint(field.value);

  return (
    <Card>
      <AppText aria-hidden variant="label" color="textSecondary" isCentered>
        {t('dose.taken')}
      </AppText>
      <AmountStepper
        field={field}
        label={t('dose.taken')}
        hasError={Boolean(errorText)}
        variant="display"
      />
      <FieldMessage
        errorText={errorText}
        hint={tabletHint}
        style={styles.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center' },
});
