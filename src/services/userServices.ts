import { formatCount } from "@/domain/formatting";

import { AccountService } from "./accountService";
import { BillingService } from "./billingService";
import type { BackgroundService, ServiceContext } from "./context";
import { DownloadService } from "./downloads/downloadService";
import { EnrichmentQueue } from "./enrichmentQueue";
import { GenerationMonitor } from "./generationMonitor";
import { LessonService } from "./lessonService";
import { PlaybackService } from "./playback/playbackService";
import { PronunciationCache } from "./playback/pronunciationCache";
import { PronunciationService } from "./playback/pronunciationService";
import { ReminderService } from "./reminderService";
import { ReviewService } from "./reviewService";
import { SettingsService } from "./settingsService";
import { LiveUpdates } from "./sync/liveUpdates";
import { RefusedWordService } from "./sync/refusedWords";
import { Synchronizer } from "./sync/synchronizer";
import { SyncScheduler } from "./sync/syncScheduler";
import { WordFileService } from "./wordFileService";
import { WordService } from "./wordService";

export interface UserServices extends ServiceContext {
  account: AccountService;
  billing: BillingService;
  downloads: DownloadService;
  enrichment: EnrichmentQueue;
  lessons: LessonService;
  playback: PlaybackService;
  pronunciation: PronunciationService;
  refusedWords: RefusedWordService;
  reminders: ReminderService;
  reviews: ReviewService;
  settings: SettingsService;
  synchronizer: Synchronizer;
  wordFiles: WordFileService;
  words: WordService;
  /** Started in this order and stopped in reverse. */
  backgroundServices: BackgroundService[];
}

export function createUserServices(context: ServiceContext): UserServices {
  const synchronizer = new Synchronizer(context, (wordCount) =>
    context.toasts.show(
      `${formatCount(wordCount, "word")} not saved: your word list is full. See Home.`,
    ),
  );
  const syncScheduler = new SyncScheduler(context, synchronizer);
  const account = new AccountService(context);
  const billing = new BillingService(context, account);
  const enrichment = new EnrichmentQueue(context, synchronizer);
  const reviews = new ReviewService(context);
  const lessons = new LessonService(context, synchronizer, reviews);
  const words = new WordService(context, reviews, (savedText) =>
    context.toasts.show(`“${savedText}” is already saved with other notes, so both words stay.`),
  );
  const settings = new SettingsService(context);
  const reminders = new ReminderService(context);
  const requestSync = (): void => syncScheduler.requestSync();
  const downloads = new DownloadService(context, lessons);
  const playback = new PlaybackService(context, lessons, downloads, requestSync);
  const pronunciationCache = new PronunciationCache(context);
  const pronunciation = new PronunciationService(context, pronunciationCache, playback);
  return {
    ...context,
    account,
    billing,
    downloads,
    enrichment,
    lessons,
    playback,
    pronunciation,
    refusedWords: new RefusedWordService(context),
    reminders,
    reviews,
    settings,
    synchronizer,
    wordFiles: new WordFileService(context, words),
    words,
    backgroundServices: [
      context.connectivity,
      syncScheduler,
      new LiveUpdates(context, requestSync),
      account,
      billing,
      enrichment,
      new GenerationMonitor(context, lessons),
      downloads,
      playback,
      pronunciationCache,
      pronunciation,
      reminders,
    ],
  };
}
