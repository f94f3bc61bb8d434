import { getCoverPaletteAt } from "@/theme/coverPalettes";
import { useIsDark } from "@/theme/useTheme";

interface TopicColors {
  fill: string;
  content: string;
}

export function useTopicColors(topicIndex: number): TopicColors {
  const { shade, tint } = getCoverPaletteAt(topicIndex);
  return useIsDark() ? { fill: shade, content: tint } : { fill: tint, content: shade };
}
