import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { IsScreenOpen } from '../components/tapGuard';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { useFoyer } from '../stores/hooks';
import { later } from './later';
import { useAppNavigation, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { notices } = useFoyer();
  // A notice speaks of the tab that it appeared on.
  const listeners = {
    state: () => notices.state.getState().notice?.isError || notices.dismiss(),
  };
  return (
    <IsScreenOpen value={useAppNavigation().isFocused}>
      <Tab.Navigator
        screenListeners={listeners}
        tabBar={tabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Watchlist" component={later('WatchlistScreen')} />
        <Tab.Screen name="Exchange" component={later('ExchangeScreen')} />
        <Tab.Screen name="Map" component={later('MapScreen')} />
        <Tab.Screen
          name="Recommendations"
          component={later('RecommendationsScreen')}
        />
      </Tab.Navigator>
    </IsScreenOpen>
  );
}
