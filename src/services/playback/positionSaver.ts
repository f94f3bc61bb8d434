import { logUnexpectedError } from "../backgroundTask";
import type { LessonService } from "../lessonService";
import type { PlaybackStore } from "./playbackState";

const SAVE_INTERVAL_SEC = 5;

/** Writes the store's position to the lesson row. Audio events drive it, never a timer. */
export class PositionSaver {
  /** The position in the lesson row after this device's latest read or write. */
  storedPositionSec = 0;

  constructor(
    private readonly store: PlaybackStore,
    private readonly lessons: LessonService,
    private readonly requestSync: () => void,
  ) {}

  /** Saves once the position has moved by `SAVE_INTERVAL_SEC`, or by a second while paused. */
  saveIfMoved(): void {
    const { isPlaying, positionSec } = this.store.getState();
    const thresholdSec = isPlaying ? SAVE_INTERVAL_SEC : 1;
    if (Math.abs(positionSec - this.storedPositionSec) >= thresholdSec) this.save();
  }

  /** A position saved while paused is synced at once, for the learner's other devices. */
  save(): void {
    const { lesson, phase, positionSec, isPlaying } = this.store.getState();
    if (!lesson || phase === "finished") return;
    this.storedPositionSec = Math.floor(positionSec);
    this.lessons.savePosition(lesson.id, this.storedPositionSec).then(() => {
      if (!isPlaying) this.requestSync();
    }, logUnexpectedError);
  }
}
