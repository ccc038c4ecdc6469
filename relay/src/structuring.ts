import type { StructuredReply, StructureRequest } from "../../types/relay";
import { reserve } from "./database/counters";
import type { Database } from "./database/database";
import { describeUsage, subscriberLimits, trialLimits } from "./limits";
import type { Model } from "./model";
import { Refusal } from "./refusal";
import type { LimitSettings } from "./settings";
import type { VerifySubscriber } from "./stores/subscribers";

export interface Caller {
  network: string;
  /** Aborts when the client goes away. */
  signal: AbortSignal;
}

export type Structuring = (
  request: StructureRequest,
  caller: Caller,
) => Promise<StructuredReply>;

interface StructuringDependencies {
  database: Database;
  model: Model;
  verifySubscriber: VerifySubscriber;
  now(): number;
}

// Fails with the signal's reason as soon as it aborts, whether or not the work notices.
function untilAborted<T>(work: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener("abort", () => reject(signal.reason));
    work.then(resolve, reject);
  });
}

// Runs work under one signal that ends at the deadline or when the client leaves.
async function withDeadline<T>(
  deadlineMs: number,
  client: AbortSignal,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  // Ends the work for a client that has left.
  function abandon(): void {
    controller.abort(new Refusal("client_gone"));
  }
  if (client.aborted) abandon();
  client.addEventListener("abort", abandon);
  const timer = setTimeout(
    () => controller.abort(new Refusal("timeout")),
    deadlineMs,
  );
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

// Builds the relay's one job: verify, reserve, ask the model, and charge only on success.
export function createStructuring(
  settings: LimitSettings,
  { database, model, verifySubscriber, now }: StructuringDependencies,
): Structuring {
  return ({ installId, subscriberId, language, rawText }, caller) =>
    withDeadline(settings.DEADLINE_MS, caller.signal, async (signal) => {
      const subscriber =
        subscriberId === null
          ? null
          : await untilAborted(verifySubscriber(subscriberId, signal), signal);
      const startedAt = now();
      const limits = subscriber
        ? subscriberLimits(subscriber, settings, startedAt)
        : trialLimits(installId, caller.network, settings, startedAt);

      const reservation = await reserve(database, limits, startedAt);
      try {
        const structure = await untilAborted(
          model({ language, rawText }, signal),
          signal,
        );
        const used = await reservation.charge(signal);
        return {
          ...structure,
          ...describeUsage(used, limits[0].max, startedAt),
        };
      } catch (error) {
        await reservation.release();
        throw error;
      }
    });
}
