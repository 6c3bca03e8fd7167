/** All that the queue needs of the outside world, so that it runs in the app and in Node alike. */
import type { RatingSummary } from "@lhf/domain/catalogue";

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type ApiRequest = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api/v1`. */
  url: string;
  data?: object;
  headers?: Record<string, string>;
};

/** Header names are in lower case. */
export type ApiAnswer = {
  status: number;
  data: unknown;
  headers: Record<string, string | undefined>;
};

export type SyncPorts = {
  storage: KeyValueStorage;
  /** Resolves with any answer, whatever its status, and rejects when none came. */
  transport(request: ApiRequest): Promise<ApiAnswer>;
  deviceNow(): number;
  newId(): string;
  /** Runs `work` while no other tab does. */
  exclusive<T>(work: () => Promise<T>): Promise<T>;
  /** Returns a function that cancels. */
  schedule(work: () => void, delayMs: number): () => void;
  onRatingSummary?(roomId: string, summary: RatingSummary): void;
};
