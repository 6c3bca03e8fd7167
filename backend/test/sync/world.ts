import { afterAll } from "vitest";
import { UNLIMITED_RATES } from "../../src/testing/members";
import { seedFixtures } from "../../src/testing/seedFixtures";
import { createTestApp } from "../../src/testing/testApp";

export async function startBackend() {
  const backend = await createTestApp({ env: UNLIMITED_RATES });
  await seedFixtures(backend.context);
  afterAll(() => backend.close());
  return backend;
}
