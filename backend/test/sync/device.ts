/** The app's own queue, on a storage in memory and a network that a test controls. */
import { randomUUID } from "node:crypto";
import { createSyncEngine } from "../../../mobile/src/sync/engine";
import type { ApiAnswer, ApiRequest } from "../../../mobile/src/sync/ports";
import { signedInMember } from "../../src/testing/members";
import type { TestApp } from "../../src/testing/testApp";

export const lost = () => Promise.reject(new Error("No signal"));

export class Device {
  engine!: ReturnType<typeof createSyncEngine>;
  /** How far the device's clock is ahead of the server's. */
  skewMs = 0;
  session?: Record<string, string>;
  /** The delay of each retry that was scheduled. Tests do the retrying. */
  waits: number[] = [];
  /** `deliver` hands the request to the server and gives its answer. */
  network = (_request: ApiRequest, deliver: () => Promise<ApiAnswer>) => deliver();
  /** Called before each write to storage, with the rows that it sets. */
  beforeWrite = (_pairs: [string, string][]) => {};
  private life = { isOver: false };

  constructor(
    private readonly backend: TestApp,
    readonly stored = new Map<string, string>(),
  ) {}

  get state() {
    return this.engine.store.getState();
  }

  /** From here on the running app reaches neither storage nor network. */
  kill() {
    this.life.isOver = true;
  }

  get isKilled() {
    return this.life.isOver;
  }

  async launch() {
    this.kill();
    const life = (this.life = { isOver: false });
    const write = async (pairs: [string, string][], keys: string[]) => {
      if (!life.isOver) this.beforeWrite(pairs);
      if (life.isOver) throw new Error("The app was closed");
      for (const [key, text] of pairs) this.stored.set(key, text);
      for (const key of keys) this.stored.delete(key);
    };
    this.engine = createSyncEngine({
      storage: {
        getAllKeys: async () => [...this.stored.keys()],
        multiGet: async (keys) => keys.map((key) => [key, this.stored.get(key) ?? null] as const),
        multiSet: (pairs) => write(pairs, []),
        multiRemove: (keys) => write([], keys),
      },
      transport: (request) => {
        const headers = { ...request.headers, ...this.session };
        return life.isOver ? lost() : this.network(request, () => this.deliver(request, headers));
      },
      deviceNow: () => this.backend.clock.now() + this.skewMs,
      newId: randomUUID,
      exclusive: (work) => work(),
      schedule: (_work, delayMs) => (this.waits.push(delayMs), () => {}),
    });
    await this.engine.load();
    return this;
  }

  private async deliver({ method, url, data }: ApiRequest, headers?: Record<string, string>) {
    const { app } = this.backend;
    const answer = await app.inject({ method, url: `/api/v1${url}`, body: data, headers });
    return {
      status: answer.statusCode,
      data: answer.body && answer.json(),
      headers: answer.headers as ApiAnswer["headers"],
    };
  }

  async signIn(email: string) {
    const { user, headers } = await signedInMember(this.backend, email);
    this.session = headers;
    await this.engine.signIn(user);
  }

  /** Ends the session on the server, without telling the app. */
  expireSession = () => this.deliver({ method: "POST", url: "/auth/sign-out" }, this.session);
}

export function roomOf({ context }: TestApp, roomId: string) {
  const { id, name, active, venueId } = context.catalogue.current.rooms.get(roomId)!;
  return { id, name, active, venue: context.catalogue.current.venues.get(venueId)! };
}
