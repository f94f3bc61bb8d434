import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Sheet } from "@/components/ui/Sheet";
import { formatCount } from "@/domain/formatting";
import { useServices } from "@/hooks/useServices";
import type { SleepTimerSetting, SleepTimerState } from "@/services/playback/sleepTimer";
import type { CoverPalette } from "@/theme/coverPalettes";

import { OptionList } from "./OptionList";
import { PlayerPill } from "./PlayerPill";

const CHOICES: { label: string; setting: SleepTimerSetting }[] = [
  { label: "Off", setting: null },
  ...[5, 10, 15, 30].map((durationMinutes) => ({
    label: formatCount(durationMinutes, "minute"),
    setting: { durationMinutes },
  })),
  { label: "End of this lesson", setting: "endOfLesson" },
];

export function SleepTimerButton({ palette }: { palette: CoverPalette }): ReactElement {
  const { sleepTimer } = useServices().playback;
  const currentSetting = useStore(sleepTimer.store, (state) => state.setting);
  const remainingText = useStore(sleepTimer.store, formatRemainingTime);
  const [isOpen, setIsOpen] = useState(false);
  const options = CHOICES.map(({ label, setting }) => ({
    label,
    isSelected: setting === currentSetting,
    onSelect() {
      sleepTimer.set(setting);
      setIsOpen(false);
    },
  }));
  return (
    <>
      <PlayerPill
        aria-label={`Sleep timer, ${remainingText ?? "off"}`}
        icon={remainingText ? "moon-waning-crescent" : "weather-night"}
        label={remainingText ?? "Sleep"}
        palette={palette}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Sleep timer" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList label="Sleep timer" options={options} />
      </Sheet>
    </>
  );
}

function formatRemainingTime({ setting, remainingMs }: SleepTimerState): string | null {
  if (setting === null) return null;
  return setting === "endOfLesson" ? "At end" : `${Math.ceil(remainingMs / 60_000)} min`;
}
