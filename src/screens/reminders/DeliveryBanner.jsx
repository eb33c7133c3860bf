import Banner from '../../components/common/Banner';
import { useLocale } from '../../context/LocaleContext';
import { useNotifications } from '../../context/NotificationContext';
import { useServices } from '../../context/ServicesContext';

/** The most serious reason, if any, why saved reminders may not ring on time. */
export default function DeliveryBanner() {
  const { t } = useLocale();
  const { notifications } = useServices();
  const {
    areNotificationsAllowed,
    areExactAlarmsAllowed,
    hasFailed,
    synchronize,
  } = useNotifications();

  if (!areNotificationsAllowed) {
    return (
      <Banner
        tone="low"
        icon="bell-off-outline"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
        action={{
          label: t('reminders.openSettings'),
          onPress: () => notifications.openSettings(),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="high"
        icon="bell-alert-outline"
        title={t('reminders.failedTitle')}
        message={t('reminders.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: synchronize }}
      />
    );
  }
  return (
    !areExactAlarmsAllowed && (
      <Banner
        tone="low"
        icon="clock-alert-outline"
        title={t('reminders.inexactTitle')}
        message={t('reminders.inexactMessage')}
        action={{
          label: t('reminders.openSettings'),
          onPress: () => notifications.openExactAlarmSettings(),
        }}
      />
    )
  );
}
