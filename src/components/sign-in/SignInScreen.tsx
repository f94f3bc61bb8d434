import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Arcs } from "@/components/ui/CoverArt";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { useSignIn } from "@/hooks/useSignIn";
import { COVER_PALETTES } from "@/theme/coverPalettes";
import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/useTheme";

const ERROR_MESSAGES = {
  refused: "Sign-in needed to save words",
  failed: "We couldn't reach Earword. Check your connection.",
};

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { status, signIn } = useSignIn();
  const errorMessage = status === "refused" || status === "failed" ? ERROR_MESSAGES[status] : null;

  return (
    <View style={styles.screen}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <StatusBar style="light" />
        <View style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}>
          <Arcs size={width} color={colors.onCover} dotCount={7} opacity={0.4} />
          <Text role="heading" variant="display" color="onCover" maxFontSizeMultiplier={1}>
            Earword
          </Text>
          <Text variant="lead" color="onCoverMuted">
            Your words, in your ears.
          </Text>
        </View>
        <View style={styles.panel}>
          <ListItem
            icon="bookmark-plus-outline"
            title="Save the words you meet"
            subtitle="Get a clear meaning and real examples."
          />
          <ListItem
            icon="headphones"
            title="Hear them in your own lessons"
            subtitle="Listen anywhere, even offline."
          />
          <ListItem
            icon="calendar-check-outline"
            title="Remember them for good"
            subtitle="Review each word before you forget it."
          />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {errorMessage && (
          <Text role="alert" variant="captionStrong" color="danger" isCentered>
            {errorMessage}
          </Text>
        )}
        <Button
          label={errorMessage ? "Try again" : "Sign in"}
          isBusy={status === "pending"}
          onPress={signIn}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: COVER_PALETTES[0].primary },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: "flex-end",
    padding: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  panel: {
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
