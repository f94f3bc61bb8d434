import PQueue from "p-queue";

import { isRequestError } from "@/api/errors";

/** Failed requests are routine on a phone, and their callers retry. Anything else is a defect. */
export function logUnexpectedError(error: unknown): void {
  if (!isRequestError(error)) console.error(error);
}

/** Runs one function in series. Requests made during a run coalesce into a single further run. */
export class BackgroundTask {
  private readonly queue = new PQueue({ concurrency: 1 });
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly run: () => Promise<void>) {}

  request(): void {
    if (this.isStopped || this.queue.size > 0) return;
    this.queue.add(this.run).catch(logUnexpectedError);
  }

  /** Replaces any earlier delayed request. */
  requestAfter(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => this.request(), delayMs);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    return this.queue.onIdle();
  }
}
