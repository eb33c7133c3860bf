import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import Card from './Card';
import IconText from './IconText';

export default function DisclaimerCard({ title }) {
  const { t } = useLocale();
  return (
    <Card>
      <IconText
        role="heading"
        icon="stethoscope"
        iconSize={24}
        iconColor="primary"
        variant="heading"
        color="text"
      >
        {title}
      </IconText>
      <AppText>{t('disclaimer.advice')}</AppText>
      <AppText>{t('disclaimer.emergency')}</AppText>
    </Card>
  );
}
