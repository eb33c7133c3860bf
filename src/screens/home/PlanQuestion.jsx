import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import IconText from '../../components/common/IconText';
import Row, { halfWidth } from '../../components/common/Row';
import { radius, spacing } from '../../config/theme';
import { getInstant, useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import useCommit from '../../hooks/useCommit';
import { ROUTES } from '../../navigation/routes';
import { selectPlanToConfirm } from '../../store/selectors';
import { dosePlanConfirmed } from '../../store/slices/dosePlansSlice';

/** Asks whether the plan still holds after a new result, whatever the result's value. */
function PlanQuestion() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const colors = useColors();
  const today = useToday();
  const commit = useCommit();
  const plan = useSelector(state => selectPlanToConfirm(state, today));

  if (!plan) {
    return null;
  }
  const confirmPlan = () =>
    commit(dosePlanConfirmed({ id: plan.id, updatedAt: getInstant() }));

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <IconText icon="help-circle-outline" variant="bodyStrong" color="text">
        {t('home.planQuestion')}
      </IconText>
      <Row>
        <Button
          label={t('home.planUnchanged')}
          variant="secondary"
          isCompact
          onPress={confirmPlan}
          style={halfWidth}
        />
        <Button
          label={t('home.planUpdate')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(ROUTES.dosePlan)}
          style={halfWidth}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.field },
});

export default memo(PlanQuestion);
