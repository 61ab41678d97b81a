import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Film from 'lucide-react-native/icons/film';
import FoldedMap from 'lucide-react-native/icons/map';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconShape } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { useMarkFirst } from '../components/useMarkFirst';
import { palette, sizes, space } from '../theme';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, IconShape> = {
  Library: Film,
  Watchlist: Bookmark,
  Exchange: ArrowLeftRight,
  Map: FoldedMap,
  Recommendations: Sparkles,
};

/** Tabs are as wide as their labels: "Recommendations" does not fit a fifth. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const narrow = useWindowDimensions().width < 360;
  const { tapped, choose } = useMarkFirst<string>(navigation.navigate);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = tapped ? name === tapped : index === state.index;
        const tone = selected ? 'gold' : 'soft';
        return (
          <Tappable
            key={key}
            role="tab"
            label={name}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => choose(name)}
            style={styles.tab}
          >
            <Icon
              shape={icons[name as keyof TabRoutes]}
              tone={tone}
              size={22}
            />
            <AppText
              variant="tiny"
              tone={tone}
              allowFontScaling={false}
              style={narrow && styles.narrow}
            >
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    height: sizes.tabBar,
  },
  narrow: { fontSize: 10 },
});
