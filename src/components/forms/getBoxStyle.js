import { radius, sizes, spacing } from '../../config/theme';

/** The outline that text fields, date fields and choices share. */
export default function getBoxStyle(colors, { isActive, hasError }) {
  const borderWidth = isActive || hasError ? 2 : 1;
  const idleColor = isActive ? colors.primary : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    // The padding absorbs the change of border width, so that the content does not move.
    paddingHorizontal: 14 - borderWidth,
    borderWidth,
    borderColor: hasError ? colors.high : idleColor,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  };
}
