import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { radius, spacing } from '../config/theme';
import { useLocale } from '../context/LocaleContext';
import { useColors } from '../context/ThemeContext';
import { ROUTES } from './routes';

const TABS = {
  [ROUTES.home]: { key: 'home', icon: 'home-outline', selectedIcon: 'home' },
  [ROUTES.history]: { key: 'history', icon: 'history' },
  [ROUTES.trends]: { key: 'trends', icon: 'chart-line' },
  [ROUTES.reminders]: {
    key: 'reminders',
    icon: 'bell-outline',
    selectedIcon: 'bell',
  },
};

/** Unlike the default bar, it grows with the text and gives a long label more width. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const colors = useColors();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { key, icon, selectedIcon = icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${key}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <AppText variant="tab" color={color} numberOfLines={1}>
              {t(`tabs.${key}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  indicator: {
    width: 58,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
