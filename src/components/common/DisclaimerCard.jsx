import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import Card from './Card';
import CardTitle from './CardTitle';

export default function DisclaimerCard({ title }) {
  const { t } = useLocale();
  return (
    <Card>
      <CardTitle icon="stethoscope" title={title} />
      <AppText>{t('disclaimer.advice')}</AppText>
      <AppText>{t('disclaimer.emergency')}</AppText>
    </Card>
  );
}
