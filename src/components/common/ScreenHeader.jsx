import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/**
 * A tab's header has a large title and an optional `action`. A pushed screen passes `onBack`,
 * and a form passes `onClose`.
 */
export default function ScreenHeader({ title, onBack, onClose, action }) {
  const { t } = useLocale();

  if (!onBack && !onClose) {
    return (
      <Row justify="space-between" style={styles.tabHeader}>
        <AppText role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </AppText>
        {action}
      </Row>
    );
  }
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={onClose ? 'close' : 'arrow-left'}
        label={onClose ? t('common.close') : t('common.back')}
        onPress={onClose ?? onBack}
      />
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    alignContent: 'center',
    minHeight: sizes.control + spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tabTitle: { paddingLeft: spacing.xs },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
