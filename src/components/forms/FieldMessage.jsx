import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';
import IconText from '../common/IconText';

/** The error of a field or, while there is none, its hint. */
export default function FieldMessage({ errorText, hint, style }) {
  useAnnouncement(errorText);

  if (errorText) {
    return (
      <IconText
        role="alert"
        icon="alert-circle-outline"
        variant="label"
        color="high"
        style={style}
      >
        {errorText}
      </IconText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="textSecondary" style={style}>
      {hint}
    </AppText>
  ) : null;
}
