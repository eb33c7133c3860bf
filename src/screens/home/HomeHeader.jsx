import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import { spacing } from '../../config/theme';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import { capitalizeText } from '../../i18n/createFormatters';
import { ROUTES } from '../../navigation/routes';

/** How far the header's colour continues behind the first card. */
const CARD_OVERLAP = 88;

/** Continues the colour upwards, where iOS lets the content be pulled down. */
const OVERSCROLL_HEIGHT = 600;

/** @param {{margin: number}} props The screen's side margin, which the header extends over. */
function HomeHeader({ margin }) {
  const navigation = useNavigation();
  const { t, formatLongDate } = useLocale();
  const colors = useColors();
  const today = useToday();

  const renderButton = (icon, label, routeName) => (
    <IconButton
      icon={icon}
      label={label}
      color="onHeader"
      fill="headerControl"
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.header,
          marginHorizontal: -margin,
          paddingHorizontal: margin,
        },
      ]}
    >
      <View style={styles.titles}>
        <AppText variant="notice" color="onHeaderSecondary">
          {capitalizeText(formatLongDate(today))}
        </AppText>
        <AppText role="heading" variant="title" color="onHeader">
          {t('common.today')}
        </AppText>
      </View>
      {renderButton('file-document-outline', t('export.title'), ROUTES.export)}
      {renderButton('cog-outline', t('settings.title'), ROUTES.settings)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT + spacing.md,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + spacing.xs,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});

export default memo(HomeHeader);
