import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { formatSpeed, PLAYBACK_SPEEDS } from "@/domain/listening";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import type { CoverPalette } from "@/theme/coverPalettes";

import { OptionList } from "./OptionList";
import { PlayerPill } from "./PlayerPill";

export function SpeedButton({ palette }: { palette: CoverPalette }): ReactElement {
  const { controls } = useServices().playback;
  const currentSpeed = usePlayback((state) => state.speed);
  const [isOpen, setIsOpen] = useState(false);
  const options = PLAYBACK_SPEEDS.map((speed) => ({
    label: formatSpeed(speed),
    detail: speed === 1 ? "Normal" : undefined,
    isSelected: speed === currentSpeed,
    onSelect() {
      controls.setSpeed(speed);
      setIsOpen(false);
    },
  }));
  return (
    <>
      <PlayerPill
        aria-label={`Speed, ${formatSpeed(currentSpeed)}`}
        label={formatSpeed(currentSpeed)}
        palette={palette}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Speed" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList label="Speed" options={options} />
      </Sheet>
    </>
  );
}
