import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ExchangeScreen } from '../screens/exchange/ExchangeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { WatchlistScreen } from '../screens/library/WatchlistScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { RecommendationsScreen } from '../screens/recommendations/RecommendationsScreen';
import { useFoyer } from '../stores/hooks';
import type { TabRoutes } from './routes';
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
    <Tab.Navigator
      screenListeners={listeners}
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Exchange" component={ExchangeScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Recommendations" component={RecommendationsScreen} />
    </Tab.Navigator>
  );
}
