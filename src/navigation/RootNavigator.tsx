import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { CreateLessonScreen } from "@/components/create-lesson/CreateLessonScreen";
import { EditWordScreen } from "@/components/edit-word/EditWordScreen";
import { ImportScreen } from "@/components/import/ImportScreen";
import { LicencesScreen } from "@/components/licences/LicencesScreen";
import { PlayerScreen } from "@/components/player/PlayerScreen";
import { ReviewScreen } from "@/components/review/ReviewScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { TopicDetailScreen } from "@/components/topic-detail/TopicDetailScreen";
import { WordDetailScreen } from "@/components/word-detail/WordDetailScreen";
import { useColors, useIsDark } from "@/theme/useTheme";

import { linking } from "./linking";
import type { RootParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

// A native modal would cover the sheets and toasts, so these screens are cards that slide up.
const SLIDE_UP_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  // Since iOS 26, a drag that narrowly misses the scrubber would otherwise close the screen.
  fullScreenGestureEnabled: false,
} as const;

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="CreateLesson"
            component={CreateLessonScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="EditWord" component={EditWordScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Import" component={ImportScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Review" component={ReviewScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
          <Stack.Screen name="WordDetail" component={WordDetailScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { accent, background, border, surface, text } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, border, card: surface, text },
  };
}
