import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import TrendsScreen from '../screens/trends/TrendsScreen';
import { ROUTES } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

// A frozen tab does not render after a save, so a hidden 30-year chart costs nothing.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name={ROUTES.home} component={HomeScreen} />
      <Tab.Screen name={ROUTES.history} component={HistoryScreen} />
      <Tab.Screen name={ROUTES.trends} component={TrendsScreen} />
      <Tab.Screen name={ROUTES.reminders} component={RemindersScreen} />
    </Tab.Navigator>
  );
}
