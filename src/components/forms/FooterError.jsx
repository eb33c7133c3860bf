import { StyleSheet } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import IconText from '../common/IconText';

/** Why the button below it did not go ahead. */
export default function FooterError({ message }) {
  useAnnouncement(message);

  return (
    <IconText
      role="alert"
      icon="alert-circle-outline"
      variant="notice"
      color="high"
      style={styles.error}
    >
      {message}
    </IconText>
  );
}

const styles = StyleSheet.create({
  error: { alignSelf: 'center' },
});
