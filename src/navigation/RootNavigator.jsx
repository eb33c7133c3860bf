import { useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import DoseFormScreen from '../screens/doses/DoseFormScreen';
import DosePlanScreen from '../screens/doses/DosePlanScreen';
import InrFormScreen from '../screens/inr/InrFormScreen';
import ReminderFormScreen from '../screens/reminders/ReminderFormScreen';
import ExportScreen from '../screens/report/ExportScreen';
import DeleteAllDataScreen from '../screens/settings/DeleteAllDataScreen';
import DisclaimerScreen from '../screens/settings/DisclaimerScreen';
import LanguageScreen from '../screens/settings/LanguageScreen';
import ProfileFormScreen from '../screens/settings/ProfileFormScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TargetRangeFormScreen from '../screens/settings/TargetRangeFormScreen';
import TargetRangeScreen from '../screens/settings/TargetRangeScreen';
import TtrMethodScreen from '../screens/trends/TtrMethodScreen';
import { ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import ThemedNavigationContainer from './ThemedNavigationContainer';
import useStackOptions from './useStackOptions';

const Stack = createStackNavigator();

const SCREENS = {
  [ROUTES.tabs]: TabNavigator,
  [ROUTES.ttrMethod]: TtrMethodScreen,
  [ROUTES.export]: ExportScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.targetRange]: TargetRangeScreen,
  [ROUTES.language]: LanguageScreen,
  [ROUTES.disclaimer]: DisclaimerScreen,
  [ROUTES.deleteAllData]: DeleteAllDataScreen,
};

const FORMS = {
  [ROUTES.inrForm]: InrFormScreen,
  [ROUTES.doseForm]: DoseFormScreen,
  [ROUTES.dosePlan]: DosePlanScreen,
  [ROUTES.reminderForm]: ReminderFormScreen,
  [ROUTES.profileForm]: ProfileFormScreen,
  [ROUTES.targetRangeForm]: TargetRangeFormScreen,
};

const FORM_BY_REMINDER_TYPE = { dose: ROUTES.doseForm, test: ROUTES.inrForm };

function renderScreens(componentByName) {
  return Object.entries(componentByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

export default function RootNavigator() {
  const { notifications } = useServices();
  const { screenOptions, formOptions } = useStackOptions();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A form that is already open keeps its input and its parameters.
    function openForm(reminderType) {
      const routeName = FORM_BY_REMINDER_TYPE[reminderType];
      if (navigationRef.getCurrentRoute().name !== routeName) {
        navigationRef.navigate(routeName);
      }
    }
    return isReady ? notifications.subscribeToPresses(openForm) : undefined;
  }, [isReady, navigationRef, notifications]);

  return (
    <ThemedNavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {renderScreens(SCREENS)}
        <Stack.Group screenOptions={formOptions}>
          {renderScreens(FORMS)}
        </Stack.Group>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
