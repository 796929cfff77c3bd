import type { Adapters } from "@/src/services/appServices";
import type { Playback } from "@/src/services/audio/types";
import type { TokenStore } from "@/src/services/auth/tokenStore";
import { createServerBilling } from "@/src/services/billing/serverBilling";

import { NOW } from "./fixtures";
import { openSqlJsConnection } from "./sqlJsConnection";

export function createMemoryTokenStore(): TokenStore {
  const tokens = new Map<string, string | null>();
  return {
    read: async (kind) => tokens.get(kind) ?? null,
    write: async (kind, token) => void tokens.set(kind, token),
  };
}

async function playSilently(): Promise<Playback> {
  return { startedAtMs: Date.now(), finished: Promise.resolve(), stop: () => undefined };
}

/** Adapters over one in-memory database, with a fixed clock and no sound. */
export async function createTestAdapters(overrides: Partial<Adapters> = {}): Promise<Adapters> {
  const connection = await openSqlJsConnection();
  return {
    apiBaseUrl: "http://localhost",
    clock: { getNow: () => NOW },
    networkStatus: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
    tokenStore: createMemoryTokenStore(),
    microphone: {
      requestPermission: async () => true,
      start: async () => ({ stop: async () => undefined }),
    },
    audioOutput: { playClip: playSilently, playFile: playSilently },
    recordingFiles: {
      save: async (attemptId) => `${attemptId}.wav`,
      findUri: () => null,
      delete: async () => undefined,
    },
    DatePicker: () => null,
    openConnection: async () => connection,
    createBilling: createServerBilling,
    createIdentityProviders: () => [],
    ...overrides,
  };
}
