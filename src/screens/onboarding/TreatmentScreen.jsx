import { View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import MedicationFields from '../../components/forms/MedicationFields';
import SubmitFooter from '../../components/forms/SubmitFooter';
import TargetBoundFields from '../../components/forms/TargetBoundFields';
import { useLocale } from '../../context/LocaleContext';
import StepIndicator from './StepIndicator';

export default function TreatmentScreen({
  control,
  isSaving,
  onBack,
  onSubmit,
}) {
  const { t } = useLocale();

  return (
    <Screen
      header={
        <>
          <StepIndicator step={2} />
          <ScreenHeader
            title={t('onboarding.treatmentTitle')}
            onBack={onBack}
          />
        </>
      }
      footer={
        <SubmitFooter
          control={control}
          label={t('onboarding.start')}
          isBusy={isSaving}
          onSubmit={onSubmit}
        />
      }
    >
      <AppText color="textSecondary">
        {t('onboarding.treatmentMessage')}
      </AppText>
      <MedicationFields control={control} prefix="profile." />
      <Card>
        <View>
          <AppText role="heading" variant="heading">
            {t('onboarding.targetTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.targetMessage')}
          </AppText>
        </View>
        <TargetBoundFields control={control} prefix="targetRange." />
      </Card>
    </Screen>
  );
}
