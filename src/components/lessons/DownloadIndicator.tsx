import type { ReactElement } from "react";
import Svg, { Circle, Rect } from "react-native-svg";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { LessonDownload } from "@/hooks/useDownloads";
import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

const RING_RADIUS = 9;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const STATUS_ICONS = {
  none: "arrow-down-circle-outline",
  queued: "clock-outline",
  downloaded: "check-circle",
} satisfies Record<string, IconName>;

interface DownloadIndicatorProps {
  download: LessonDownload;
  size: number;
  color: ColorName;
}

/** The status as an icon. A running download is a progress ring around a stop symbol. */
export function DownloadIndicator({ download, size, color }: DownloadIndicatorProps): ReactElement {
  const colorValue = useColors()[color];
  if (download.status !== "downloading") {
    return <Icon name={STATUS_ICONS[download.status]} size={size} color={color} />;
  }
  const ring = { r: RING_RADIUS, fill: "none", stroke: colorValue, strokeWidth: 2 };
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Circle {...ring} strokeOpacity={0.25} />
      <Circle
        {...ring}
        strokeDasharray={[(RING_LENGTH * download.percent) / 100, RING_LENGTH]}
        transform="rotate(-90)"
      />
      <Rect x={-3} y={-3} width={6} height={6} rx={1} fill={colorValue} />
    </Svg>
  );
}
