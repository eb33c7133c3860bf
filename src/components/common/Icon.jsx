import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../../context/ThemeContext';

/**
 * A decorative icon: the control or text beside it carries the meaning.
 *
 * @param {Object} props
 * @param {string} props.name
 * @param {string} [props.color] A key of the theme's colours.
 * @param {number} [props.size]
 */
function Icon({ name, color = 'text', size = 24 }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

export default memo(Icon);
