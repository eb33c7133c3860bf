import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createId } from 'uuid';
import { z } from 'zod';
import { useToday } from '../../context/ClockContext';
import { useLocale } from '../../context/LocaleContext';
import { DEFAULT_TARGET_RANGE } from '../../domain/rangePeriods';
import { profileSchema } from '../../domain/schemas/profileSchema';
import { targetRangeSchema } from '../../domain/schemas/targetRangeSchema';
import useCommit from '../../hooks/useCommit';
import useExclusiveTask from '../../hooks/useExclusiveTask';
import useSchemaForm from '../../hooks/useSchemaForm';
import { ROUTES } from '../../navigation/routes';
import ThemedNavigationContainer from '../../navigation/ThemedNavigationContainer';
import useStackOptions from '../../navigation/useStackOptions';
import { onboardingCompleted } from '../../store/slices/profileSlice';
import TreatmentScreen from './TreatmentScreen';
import WelcomeScreen from './WelcomeScreen';

const Stack = createStackNavigator();

const onboardingSchema = z.object({
  profile: profileSchema,
  targetRange: targetRangeSchema,
});

function createDefaultValues() {
  return {
    profile: {
      id: createId(),
      displayName: null,
      medicationName: '',
      tabletMg: '',
      hasSingleTabletStrength: false,
      analyticsEnabled: true,
    },
    targetRange: { id: createId(), low: '', high: '' },
  };
}

/** Holds the form above both steps, so that going back loses nothing. */
export default function OnboardingFlow() {
  const { language, formatInr } = useLocale();
  const { screenOptions } = useStackOptions();
  const today = useToday();
  const commit = useCommit();
  const [runTask, isSaving] = useExclusiveTask();
  const [defaultValues] = useState(createDefaultValues);
  const [disclaimerAcceptedAt, setDisclaimerAcceptedAt] = useState(null);
  const form = useSchemaForm({
    defaultValues,
    createSchema: () => onboardingSchema,
    toRecord: ({ profile, targetRange }) => ({
      profile: { ...profile, language, disclaimerAcceptedAt },
      targetRange,
    }),
  });

  // The decimal separator is known only once the language has been chosen.
  function openTreatmentStep(navigation) {
    for (const [bound, value] of Object.entries(DEFAULT_TARGET_RANGE)) {
      if (form.getValues(`targetRange.${bound}`) === '') {
        form.setValue(`targetRange.${bound}`, formatInr(value));
      }
    }
    navigation.navigate(ROUTES.treatment);
  }

  const submitForm = form.handleSubmit(records => {
    Keyboard.dismiss();
    return commit(onboardingCompleted({ ...records, today }));
  });

  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={ROUTES.welcome}>
          {({ navigation }) => (
            <WelcomeScreen
              acceptedAt={disclaimerAcceptedAt}
              onAcceptedAtChange={setDisclaimerAcceptedAt}
              onContinue={() => openTreatmentStep(navigation)}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name={ROUTES.treatment}>
          {({ navigation }) => (
            <TreatmentScreen
              control={form.control}
              isSaving={isSaving}
              onBack={navigation.goBack}
              onSubmit={() => runTask(submitForm)}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
