import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import { isSameMedication } from '../../domain/dosePlans';
import Checkbox from './Checkbox';
import ChoiceGroup from './ChoiceGroup';
import NumberField from './NumberField';
import TextField from './TextField';

const SUGGESTIONS = [
  'warfarin',
  'acenocoumarol',
  'phenprocoumon',
  'fluindione',
];

/** The medication fields of a Profile, at `prefix` in the form's values. */
export default function MedicationFields({ control, prefix = '' }) {
  const { t } = useLocale();
  const { field: medication } = useController({
    control,
    name: `${prefix}medicationName`,
  });
  const { field: singleStrength } = useController({
    control,
    name: `${prefix}hasSingleTabletStrength`,
  });
  const names = SUGGESTIONS.map(key => t(`medication.${key}`));

  return (
    <>
      <View style={styles.group}>
        <TextField
          control={control}
          name={medication.name}
          label={t('medication.label')}
          icon="pill"
          autoCorrect={false}
        />
        <ChoiceGroup
          label={t('medication.suggestions')}
          isLabelHidden
          options={names.map(name => ({ value: name, label: name }))}
          value={names.find(name =>
            isSameMedication(name, medication.value.trim()),
          )}
          onChange={medication.onChange}
          hasTwoColumns
        />
      </View>
      <View>
        <NumberField
          control={control}
          name={`${prefix}tabletMg`}
          label={t('medication.tabletStrength')}
          unit={t('common.mg')}
        />
        <Checkbox
          label={t('medication.singleStrength')}
          isChecked={singleStrength.value}
          onChange={singleStrength.onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
