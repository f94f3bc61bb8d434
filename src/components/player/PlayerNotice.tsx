import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { usePlayback } from "@/hooks/usePlayback";
import { useConnectivity, useServices } from "@/hooks/useServices";
import { useSignIn } from "@/hooks/useSignIn";
import type { PlaybackProblem } from "@/services/playback/playbackState";
import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { CONTROL_FONT_SCALE_LIMIT } from "./playerLayout";

export const PROBLEM_TITLES: Record<PlaybackProblem, string> = {
  offline: "Needs connection",
  stalled: "The connection is slow",
  sessionExpired: "Sign-in needed",
  unplayable: "Couldn't play this lesson",
};

const BUTTON_PROPS = { isCompact: true, maxFontSizeMultiplier: CONTROL_FONT_SCALE_LIMIT };

/** A playback problem, or else the summary of the lesson before an automatic start. */
export function PlayerNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { playback } = useServices();
  const problem = usePlayback((state) => state.problem);
  const finishedWordIds = usePlayback((state) => state.summary?.lesson.wordIds);

  if (problem) return <ProblemNotice key={problem} problem={problem} />;
  if (!finishedWordIds?.length) return null;
  return (
    <Notice title="Previous lesson finished">
      <Button
        label="Practise"
        {...BUTTON_PROPS}
        onPress={() => {
          playback.controls.pause();
          playback.dismissSummary();
          navigation.navigate("Review", { wordIds: finishedWordIds });
        }}
      />
      <IconButton icon="close" label="Dismiss" onPress={() => playback.dismissSummary()} />
    </Notice>
  );
}

function ProblemNotice({ problem }: { problem: PlaybackProblem }): ReactElement {
  const { playback } = useServices();
  const isSessionExpired = useConnectivity((state) => state.isSessionExpired);
  const retryPlayback = (): void => playback.controls.play();
  const { status, signIn } = useSignIn(retryPlayback);
  const message = status === "failed" ? "We couldn't reach Earword." : "Your place is saved.";
  return (
    <Notice title={PROBLEM_TITLES[problem]} message={message}>
      {problem === "sessionExpired" && isSessionExpired ? (
        <Button label="Sign in" {...BUTTON_PROPS} isBusy={status === "pending"} onPress={signIn} />
      ) : (
        <Button label="Retry" {...BUTTON_PROPS} onPress={retryPlayback} />
      )}
    </Notice>
  );
}

interface NoticeProps {
  title: string;
  message?: string;
  children: ReactNode;
}

function Notice({ title, message, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.notice}>
      <View style={styles.text}>
        <Text variant="captionStrong" maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}>
          {title}
        </Text>
        {message && (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          >
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingLeft: spacing.sm },
}));
