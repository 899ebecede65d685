import type { QueueEntry } from './queue';

import { findDueEntry, getNextAttemptAtMs } from './queue';

const PROBE_INTERVAL_MS = 30_000;

interface SchedulerOptions {
  /** Returns the queue, oldest first. */
  getEntries: () => QueueEntry[];
  /** Returns false while the device is offline or the instructor must sign in again. */
  canUpload: () => boolean;
  /** Makes one attempt and records its outcome in the queue. Never rejects. */
  attemptUpload: (id: string) => Promise<void>;
  /** Checks whether the server is reachable. Never rejects. */
  probeServer: () => Promise<void>;
  /** Stops the scheduler. */
  signal: AbortSignal;
}

/** Attempts due items one at a time, and probes the server while any item is pending. */
export class SyncScheduler {
  private isRunning = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private probeTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: SchedulerOptions) {
    options.signal.addEventListener('abort', () => this.updateTimers());
  }

  /** Call after any change that can make an item due. A run in progress sees the change itself. */
  requestRun(): void {
    if (!this.isRunning) void this.runQueue();
  }

  private canUpload(): boolean {
    return !this.options.signal.aborted && this.options.canUpload();
  }

  private async runQueue(): Promise<void> {
    this.isRunning = true;
    while (this.canUpload()) {
      const entry = findDueEntry(this.options.getEntries(), Date.now());
      if (!entry) break;
      await this.options.attemptUpload(entry.id);
    }
    this.isRunning = false;
    this.updateTimers();
  }

  private updateTimers(): void {
    const { signal, getEntries, probeServer } = this.options;
    const nextAttemptAtMs = signal.aborted ? Infinity : getNextAttemptAtMs(getEntries());
    clearTimeout(this.retryTimer);
    if (nextAttemptAtMs === Infinity) {
      clearInterval(this.probeTimer);
      this.probeTimer = undefined;
      return;
    }
    this.probeTimer ??= setInterval(() => void probeServer(), PROBE_INTERVAL_MS);
    if (this.canUpload()) {
      this.retryTimer = setTimeout(() => this.requestRun(), nextAttemptAtMs - Date.now());
    }
  }
}
