import type { ReactElement } from "react";

import { formatSeconds } from "@/domain/formatting";
import { getChapterLabels } from "@/domain/nowPlaying";
import { findIndexAt } from "@/domain/transcript";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";

import { OptionList } from "./OptionList";

export function ChapterList({ onSelect }: { onSelect(): void }): ReactElement {
  const { controls } = useServices().playback;
  const chapters = usePlayback((state) => state.transcript.chapters);
  const currentIndex = usePlayback((state) => findIndexAt(chapters, state.positionSec));
  const labels = usePlayback(({ lesson, transcript, positionSec }) =>
    lesson ? getChapterLabels(lesson, transcript, positionSec) : [],
  );
  const options = chapters.map(({ startSec }, index) => ({
    label: labels[index] ?? "",
    detail: formatSeconds(startSec),
    isSelected: index === currentIndex,
    onSelect() {
      controls.playFrom(startSec);
      onSelect();
    },
  }));
  return <OptionList label="Lesson parts" options={options} />;
}
