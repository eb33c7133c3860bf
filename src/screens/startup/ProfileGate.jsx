import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../context/LocaleContext';
import RootNavigator from '../../navigation/RootNavigator';
import { selectProfile } from '../../store/selectors';
import OnboardingFlow from '../onboarding/OnboardingFlow';

/** Onboarding until a profile is stored; then the diary, in the profile's language. */
export default function ProfileGate() {
  const { language, changeLanguage } = useLocale();
  const profileLanguage = useSelector(state => selectProfile(state)?.language);

  useEffect(() => {
    if (profileLanguage && profileLanguage !== language) {
      changeLanguage(profileLanguage);
    }
  }, [changeLanguage, language, profileLanguage]);

  return profileLanguage ? <RootNavigator /> : <OnboardingFlow />;
}
