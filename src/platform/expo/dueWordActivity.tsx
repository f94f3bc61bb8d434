import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import {
  createLiveActivity,
  type LiveActivityEnvironment,
  type LiveActivityLayout,
} from "expo-widgets";

interface DueWordProps {
  wordText: string;
  lightAccent: string;
  darkAccent: string;
}

/**
 * Babel turns this function into a string, which the widget extension runs in its own runtime.
 * It can use only its parameters and @expo/ui, so the theme's colours arrive as props.
 */
function renderDueWord(
  props: DueWordProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  // The activity turns stale when the reminder window ends, and a suspended app cannot end it.
  const title = environment.isStale ? "Earword" : props.wordText;
  const subtitle = environment.isStale ? "No more reminders for now" : "Do you remember it?";
  const bannerAccent = environment.colorScheme === "dark" ? props.darkAccent : props.lightAccent;

  const renderRow = (accent: string, margin: number): LiveActivityLayout["banner"] => (
    <HStack spacing={12} modifiers={[padding({ all: margin })]}>
      <Image systemName="text.book.closed.fill" size={28} color={accent} />
      <VStack alignment="leading" spacing={2}>
        <Text
          modifiers={[
            font({ size: 26, weight: "semibold", design: "serif" }),
            lineLimit(1),
            minimumScaleFactor(0.5),
          ]}
        >
          {title}
        </Text>
        <Text
          modifiers={[
            font({ size: 14 }),
            foregroundStyle({ type: "hierarchical", style: "secondary" }),
          ]}
        >
          {subtitle}
        </Text>
      </VStack>
      <Spacer />
    </HStack>
  );

  const banner = renderRow(bannerAccent, 16);
  if (environment.isStale) return { banner };

  // The Dynamic Island is black in both colour schemes.
  const icon = <Image systemName="text.book.closed.fill" color={props.darkAccent} />;
  return {
    banner,
    compactLeading: icon,
    compactTrailing: (
      <Text
        modifiers={[
          font({ size: 14, weight: "semibold", design: "serif" }),
          lineLimit(1),
          minimumScaleFactor(0.7),
          frame({ maxWidth: 80 }),
        ]}
      >
        {title}
      </Text>
    ),
    minimal: icon,
    expandedBottom: renderRow(props.darkAccent, 8),
  };
}

export const dueWordActivity = createLiveActivity("DueWord", renderDueWord);
