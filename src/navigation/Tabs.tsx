import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ExchangeScreen } from '../screens/exchange/ExchangeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { WatchlistScreen } from '../screens/library/WatchlistScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { RecommendationsScreen } from '../screens/recommendations/RecommendationsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Exchange" component={ExchangeScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Recommendations" component={RecommendationsScreen} />
    </Tab.Navigator>
  );
}
