import { getErrorCode, NETWORK_ERROR_CODE } from "@/src/services/api/apiError";
import type { AppServices } from "@/src/services/appServices";
import type { Clock } from "@/src/services/clock";
import { syncOnce } from "@/src/testing/accounts";
import { openSqlJsConnection } from "@/src/testing/sqlJsConnection";
import { createMemoryTokenStore } from "@/src/testing/testAdapters";

import { createDevice } from "../support/devices";
import type { Random } from "./random";

/** The probability of each fault, per request or per SQL write. */
const FAULT_RATES = {
  droppedRequest: 0.08,
  droppedResponse: 0.15,
  repeatedPush: 0.2,
  activityInFlight: 0.3,
  crash: 0.01,
};
const CRASH_MESSAGE = "Simulated crash";

export type Environment = {
  random: Random;
  /** Pushes that reached the server once, and that may reach it again later. */
  deliveredPushes: Request[];
  /** Runs while the response to a request of `device` is on its way. */
  actInFlight(device: SimulatedDevice): Promise<void>;
  countEvent(name: string): void;
};

export type SimulatedDevice = {
  services: AppServices;
  isSyncing: boolean;
  /** Runs one sync with small pages and random faults, and restarts after a crash. */
  syncWithFaults(): Promise<void>;
  /** Discards everything but the database and the token store. */
  restart(): Promise<void>;
};

export async function createSimulatedDevice(
  clock: Clock,
  { random, deliveredPushes, actInFlight, countEvent }: Environment,
): Promise<SimulatedDevice> {
  const connection = await openSqlJsConnection();
  const tokenStore = createMemoryTokenStore();
  let hasFaults = false;

  function drawFault(name: keyof typeof FAULT_RATES): boolean {
    const isDrawn = hasFaults && random.isBelow(FAULT_RATES[name]);
    if (isDrawn) countEvent(name);
    return isDrawn;
  }

  async function sendWithFaults(request: Request): Promise<Response> {
    if (drawFault("droppedRequest")) throw new Error("Dropped request");
    if (request.method === "POST" && drawFault("repeatedPush"))
      deliveredPushes.push(request.clone());
    const response = await fetch(request);
    const body = await response.text();
    if (drawFault("activityInFlight")) {
      hasFaults = false;
      await actInFlight(device);
      hasFaults = true;
    }
    if (drawFault("droppedResponse")) throw new Error("Dropped response");
    return new Response(body, response);
  }

  async function startServices(): Promise<AppServices> {
    const execute: typeof connection.execute = async (sql, params) => {
      if (/^(insert|update|delete)/i.test(sql) && drawFault("crash"))
        throw new Error(CRASH_MESSAGE);
      return connection.execute(sql, params);
    };
    const services = await createDevice({
      clock,
      tokenStore,
      openConnection: async () => ({ execute }),
    });
    services.api.use({ onRequest: ({ request }) => sendWithFaults(request) });
    return services;
  }

  const device: SimulatedDevice = {
    services: await startServices(),
    isSyncing: false,
    async syncWithFaults() {
      device.isSyncing = hasFaults = true;
      const error = await syncOnce(device.services, { pageSize: random.pick([2, 5, 100]) }).then(
        () => null,
        (reason: Error) => reason,
      );
      device.isSyncing = hasFaults = false;
      if ((error?.cause as Error | undefined)?.message === CRASH_MESSAGE) return device.restart();
      const isDropped =
        getErrorCode(error) === NETWORK_ERROR_CODE && /Dropped/.test(error!.message);
      if (error && !isDropped) throw error;
    },
    async restart() {
      countEvent("restart");
      device.services = await startServices();
    },
  };
  return device;
}
