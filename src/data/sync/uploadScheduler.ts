const FIRST_UPLOAD_DELAY_MS = 1_000;
const MIN_UPLOAD_INTERVAL_MS = 60_000;

export type UploadScheduler = {
  /** Does nothing unless the scheduler is started. */
  scheduleUpload: () => void;
  /** Returns the function that stops the scheduler. */
  startScheduler: (onUploadDue: () => void) => () => void;
};

/**
 * Uploads an isolated write almost at once, and a series of writes once a minute: each request
 * keeps a mobile radio in its high-power state for several seconds.
 */
export function createUploadScheduler(): UploadScheduler {
  let startUpload: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingWrite = false;

  function handleTimeout(): void {
    timer = undefined;
    if (!hasPendingWrite) return;
    hasPendingWrite = false;
    timer = setTimeout(handleTimeout, MIN_UPLOAD_INTERVAL_MS);
    startUpload?.();
  }

  return {
    scheduleUpload() {
      if (!startUpload) return;
      hasPendingWrite = true;
      timer ??= setTimeout(handleTimeout, FIRST_UPLOAD_DELAY_MS);
    },
    startScheduler(onUploadDue) {
      startUpload = onUploadDue;
      return () => {
        startUpload = null;
        clearTimeout(timer);
      };
    },
  };
}
