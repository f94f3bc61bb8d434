import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HomeScreen } from "@/components/home/HomeScreen";
import { LessonsScreen } from "@/components/lessons/LessonsScreen";
import { MiniPlayer } from "@/components/player/MiniPlayer";
import { ProgressScreen } from "@/components/progress/ProgressScreen";
import { TopicsScreen } from "@/components/topics/TopicsScreen";
import { Icon, type IconName } from "@/components/ui/Icon";
import { WordsScreen } from "@/components/words/WordsScreen";
import { fontFamilies, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

import type { TabParamList } from "./routes";
import { usePreloadedTabCount } from "./usePreloadedTabCount";
import { useReminderNavigation } from "./useReminderNavigation";

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: "home", inactive: "home-outline" },
  Words: { active: "book-open-variant", inactive: "book-open-variant-outline" },
  Topics: { active: "shape", inactive: "shape-outline" },
  Lessons: { active: "headphones", inactive: "headphones" },
  Progress: { active: "chart-box", inactive: "chart-box-outline" },
};

const TAB_NAMES = Object.keys(TAB_ICONS);

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const preloadedTabCount = usePreloadedTabCount(TAB_NAMES.length);
  useReminderNavigation();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={({ route }): BottomTabNavigationOptions => ({
        headerShown: false,
        lazy: TAB_NAMES.indexOf(route.name) >= preloadedTabCount,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs / 2 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? "active" : "inactive"]}
            color={focused ? "accent" : "textMuted"}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Words" component={WordsScreen} />
      <Tab.Screen name="Topics" component={TopicsScreen} />
      <Tab.Screen name="Lessons" component={LessonsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
