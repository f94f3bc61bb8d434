import { z } from "zod";

import type { SecretStore } from "@/platform/adapters";

const SESSION_KEY = "session";

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });

export type StoredSession = z.infer<typeof storedSessionSchema>;

/** The iOS keychain survives a reinstall, so a value of another shape counts as no session. */
export async function readStoredSession(secretStore: SecretStore): Promise<StoredSession | null> {
  const json = await secretStore.get(SESSION_KEY);
  return json === null ? null : (storedSessionSchema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeStoredSession(
  secretStore: SecretStore,
  session: StoredSession,
): Promise<void> {
  return secretStore.set(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secretStore: SecretStore): Promise<void> {
  return secretStore.delete(SESSION_KEY);
}
