import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import RangeGauge from '../../components/charts/RangeGauge';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import BareInput, {
  DECIMAL_INPUT_PROPS,
} from '../../components/forms/BareInput';
import FieldMessage from '../../components/forms/FieldMessage';
import { RANGE_STATUS_ICONS } from '../../config/icons';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { splitDateTime } from '../../domain/dates';
import { isProvisionallyLow } from '../../domain/inrResults';
import { getRangePeriod, getRangeStatus } from '../../domain/rangePeriods';
import { inrField } from '../../domain/schemas/inrResultSchema';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFieldController from '../../hooks/useFieldController';
import { joinSpoken } from '../../i18n/createFormatters';
import { selectRangePeriods } from '../../store/selectors';

function RangeWarning({ rangeStatus }) {
  const { t } = useLocale();
  const title = t(`inr.warning.${rangeStatus}`);
  const message = t('inr.contactCareTeam');
  useAnnouncement(joinSpoken(title, message));

  return (
    <Banner
      tone={rangeStatus}
      icon={RANGE_STATUS_ICONS[rangeStatus]}
      title={title}
      message={message}
    />
  );
}

/** The INR input, its position against the target of the chosen date, and the warning. */
export default function InrValueField({ control, autoFocus }) {
  const { t } = useLocale();
  const colors = useColors();
  const today = useToday();
  const rangePeriods = useSelector(selectRangePeriods);
  const { field, errorText } = useFieldController(control, 'inr');
  const { date } = splitDateTime(useWatch({ control, name: 'measuredAt' }));
  const [isFocused, setIsFocused] = useState(autoFocus);

  const target = getRangePeriod(rangePeriods, date || today);
  const { success: isValid, data: inr } = inrField.safeParse(field.value);
  const rangeStatus = isValid ? getRangeStatus(inr, target) : null;
  const isComplete =
    isValid && !(isFocused && isProvisionallyLow(field.value, rangeStatus));
  const idleColor = isFocused ? colors.primary : colors.outline;

  return (
    <>
      <Card
        style={[
          styles.card,
          { borderColor: errorText ? colors.high : idleColor },
        ]}
      >
        <AppText aria-hidden variant="label" color="textSecondary" isCentered>
          {t('inr.value')}
        </AppText>
        <BareInput
          {...DECIMAL_INPUT_PROPS}
          ref={field.ref}
          aria-label={t('inr.value')}
          autoFocus={autoFocus}
          variant="display"
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <RangeGauge inr={isComplete ? inr : undefined} target={target} />
      </Card>
      <FieldMessage errorText={errorText} />
      {isComplete && rangeStatus !== 'inRange' && (
        <RangeWarning rangeStatus={rangeStatus} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, borderWidth: 2 },
  input: { width: '100%', textAlign: 'center' },
});
