import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import DisclaimerCard from '../../components/common/DisclaimerCard';
import IconCircle from '../../components/common/IconCircle';
import Logo from '../../components/common/Logo';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Checkbox from '../../components/forms/Checkbox';
import FooterError from '../../components/forms/FooterError';
import getBoxStyle from '../../components/forms/getBoxStyle';
import { spacing } from '../../config/theme';
import { getInstant } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import LanguageButton from './LanguageButton';
import StepIndicator from './StepIndicator';

/**
 * @param {Object} props
 * @param {?string} props.acceptedAt The instant at which the disclaimer was accepted.
 * @param {function(?string): void} props.onAcceptedAtChange
 * @param {function(): void} props.onContinue Called only once the disclaimer is accepted.
 */
export default function WelcomeScreen({
  acceptedAt,
  onAcceptedAtChange,
  onContinue,
}) {
  const { t } = useLocale();
  const colors = useColors();
  const [wasBlocked, setWasBlocked] = useState(false);
  const isAccepted = acceptedAt !== null;
  const hasError = wasBlocked && !isAccepted;

  return (
    <Screen
      header={<StepIndicator step={1} />}
      footer={
        <>
          {hasError && <FooterError message={t('onboarding.acceptRequired')} />}
          <Button
            label={t('onboarding.continue')}
            onPress={isAccepted ? onContinue : () => setWasBlocked(true)}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <Row justify="space-between" align="flex-start">
        <Logo size={72} />
        <LanguageButton />
      </Row>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('onboarding.welcome')}
        </AppText>
        <AppText variant="lead" color="textSecondary">
          {t('onboarding.tagline')}
        </AppText>
      </View>
      <View style={styles.privacy}>
        <IconCircle icon="shield-lock-outline" />
        <View style={styles.privacyText}>
          <AppText variant="bodyStrong">{t('onboarding.privacyTitle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.privacyMessage')}
          </AppText>
        </View>
      </View>
      <DisclaimerCard title={t('onboarding.beforeYouStart')} />
      <Checkbox
        label={t('onboarding.accept')}
        variant="bodyStrong"
        isChecked={isAccepted}
        onChange={isChecked =>
          onAcceptedAtChange(isChecked ? getInstant() : null)
        }
        style={[
          getBoxStyle(colors, { isActive: isAccepted, hasError }),
          isAccepted && { backgroundColor: colors.primaryContainer },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { gap: spacing.sm },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  privacyText: { flex: 1 },
});
