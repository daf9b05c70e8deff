import { setTimeout as sleep } from 'node:timers/promises';

export interface PeriodicTask {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
  run(signal: AbortSignal): Promise<unknown>;
}

/** Runs each task in its own loop. Returns the function that stops them and waits for the runs in progress. */
export function startPeriodicTasks(
  tasks: PeriodicTask[],
  onError: (error: unknown, taskName: string) => void,
): () => Promise<void> {
  const controllers = tasks.map(() => new AbortController());
  const loops = tasks.map(async (task, index) => {
    const { signal } = controllers[index] as AbortController;
    while (!signal.aborted) {
      await task.run(signal).catch((error: unknown) => onError(error, task.name));
      await sleep(task.intervalMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    controllers.forEach((controller) => controller.abort());
    await Promise.all(loops);
  };
}
