import { createContext, useContext, useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import createFormatters from '../i18n/createFormatters';
import createI18n from '../i18n/createI18n';
import { findSupportedLanguage } from '../i18n/languages';
import { useServices } from './ServicesContext';

const LocaleContext = createContext(null);

/** `{t, language, changeLanguage, countryCode, ...formatters}` for the current language. */
export function useLocale() {
  return useContext(LocaleContext);
}

function FormatterProvider({ instance, children }) {
  const { deviceLocale } = useServices();
  const { t } = useTranslation();
  const { language } = instance;

  const locale = useMemo(() => {
    const countryCode = deviceLocale.getCountryCode();
    const uses24HourClock = deviceLocale.uses24HourClock();
    return {
      t,
      language,
      changeLanguage: instance.changeLanguage,
      countryCode,
      ...createFormatters({ language, countryCode, uses24HourClock }),
    };
  }, [deviceLocale, instance, language, t]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** Starts in the device's language. */
export function LocaleProvider({ children }) {
  const { deviceLocale } = useServices();
  const [instance] = useState(() =>
    createI18n(findSupportedLanguage(deviceLocale.getLanguageCodes())),
  );

  return (
    <I18nextProvider i18n={instance}>
      <FormatterProvider instance={instance}>{children}</FormatterProvider>
    </I18nextProvider>
  );
}
