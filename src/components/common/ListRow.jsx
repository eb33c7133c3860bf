import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { joinSpoken } from '../../i18n/createFormatters';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CHEVRON = <Icon name="chevron-right" color="outline" />;

/**
 * @param {Object} props Other props go to the Touchable.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon]
 * @param {function(): void} [props.onPress]
 * @param {React.ReactNode} [props.trailing] A pressable row has a chevron by default.
 * @param {boolean} [props.isDestructive]
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  trailing = onPress && CHEVRON,
  isDestructive = false,
  style,
  ...touchableProps
}) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'high' : 'primary'} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'high' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={joinSpoken(title, subtitle)}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    minHeight: sizes.control + spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  // On the narrowest phones a switch moves below the text, which it would otherwise squeeze.
  text: { flexGrow: 1, flexBasis: 160 },
});
