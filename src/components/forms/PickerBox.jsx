import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useColors } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Field from './Field';
import getBoxStyle from './getBoxStyle';
import WallClockPicker from './WallClockPicker';

const ICON_BY_MODE = { date: 'calendar-blank-outline', time: 'clock-outline' };

/** A labelled box that shows `text` and opens a WallClockPicker, which takes the other props. */
export default function PickerBox({
  label,
  text,
  errorText,
  hasError = Boolean(errorText),
  style,
  ...pickerProps
}) {
  const { t } = useLocale();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} errorText={errorText} style={style}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: text })}
        onPress={() => setIsOpen(true)}
        style={getBoxStyle(colors, { isActive: isOpen, hasError })}
      >
        <Icon
          name={ICON_BY_MODE[pickerProps.mode]}
          color="textSecondary"
          size={22}
        />
        <AppText color={pickerProps.value ? 'text' : 'textSecondary'}>
          {text}
        </AppText>
      </Touchable>
      {isOpen && (
        <WallClockPicker
          title={label}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}
