import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../context";

export type Job = {
  name: string;
  /** The pause between the end of one run and the start of the next. */
  everyMs: number;
  /** The pause before the first run. */
  firstAfterMs?: number;
  /** Several processes may run it at the same time. */
  run(context: Context): Promise<unknown>;
};

async function repeat(job: Job, context: Context, signal: AbortSignal) {
  const pause = (ms: number) => sleep(ms, true, { signal }).catch(() => false);
  let failing = false;
  for (let wait = job.firstAfterMs ?? job.everyMs; await pause(wait); wait = job.everyMs) {
    try {
      await job.run(context);
      if (failing) context.log.warn({ job: job.name }, "A job works again");
      failing = false;
    } catch (err) {
      if (!failing) context.log.error({ err, job: job.name }, "A job is failing");
      failing = true;
    }
  }
}

/** Returns a function that stops the jobs and waits for those that are running. */
export function startJobs(jobs: Job[], context: Context) {
  const stopping = new AbortController();
  const running = Promise.all(jobs.map((job) => repeat(job, context, stopping.signal)));
  return async () => {
    stopping.abort();
    await running;
  };
}
