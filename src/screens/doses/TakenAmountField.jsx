import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import AmountStepper from '../../components/forms/AmountStepper';
import FieldMessage from '../../components/forms/FieldMessage';
import { useLocale } from '../../context/LocaleContext';
import useFieldController from '../../hooks/useFieldController';
import useTabletHint from './useTabletHint';

/** A longer amount, such as 11.25, would not fit between the buttons at the largest size. */
const MAX_LARGE_AMOUNT_LENGTH = 3;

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
        variant={
          field.value.length > MAX_LARGE_AMOUNT_LENGTH
            ? 'displaySmall'
            : 'display'
        }
        style={styles.stepper}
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
  stepper: { minHeight: 80 },
  message: { alignSelf: 'center' },
});
