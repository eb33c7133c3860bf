import { useLocale } from '../../context/LocaleContext';
import { LANGUAGES } from '../../i18n/languages';
import Icon from './Icon';
import ListGroup from './ListGroup';
import ListRow from './ListRow';

/** @param {{onSelect: function(string): void}} props */
export default function LanguageList({ onSelect }) {
  const { t, language } = useLocale();
  return (
    <ListGroup role="radiogroup" aria-label={t('settings.language')}>
      {Object.entries(LANGUAGES).map(([code, { name }]) => (
        <ListRow
          key={code}
          role="radio"
          aria-checked={code === language}
          accessibilityLanguage={code}
          title={name}
          onPress={() => onSelect(code)}
          trailing={
            <Icon
              name={code === language ? 'radiobox-marked' : 'radiobox-blank'}
              color={code === language ? 'primary' : 'outline'}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
