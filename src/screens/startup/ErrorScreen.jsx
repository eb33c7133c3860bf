import { StyleSheet } from 'react-native';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { useLocale } from '../../context/LocaleContext';

const ICON_BY_KIND = {
  loadError: 'database-alert-outline',
  newerVersion: 'cellphone-arrow-down',
  renderError: 'alert-circle-outline',
};

/**
 * @param {Object} props
 * @param {string} props.kind A key of ICON_BY_KIND.
 * @param {function(): void} props.onRetry
 */
export default function ErrorScreen({ kind, onRetry, children }) {
  const { t } = useLocale();

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button label={t('startup.retry')} icon="refresh" onPress={onRetry} />
      }
    >
      <EmptyState
        icon={ICON_BY_KIND[kind]}
        tone="low"
        title={t(`startup.${kind}.title`)}
        message={t(`startup.${kind}.message`)}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
