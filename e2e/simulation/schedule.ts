import { isLinkedAccount } from "@/src/domain/account";
import { saveProfile } from "@/src/storage/profiles";
import { getScope, signInAs, syncOnce } from "@/src/testing/accounts";
import { TRUMPET_PROFILE } from "@/src/testing/fixtures";

import { createEmail, createSignedInDevice } from "../support/devices";
import { createSimulatedDevice, type Environment, type SimulatedDevice } from "./device";
import { getProfileValue, makeRandomEdit, PROFILE_ID } from "./edits";
import { History } from "./history";
import { createRandom } from "./random";
import { readSnapshot, type Snapshot } from "../support/snapshot";

const STEP_COUNT = 50;
const TICK_MS = 1000;
const HOUR_MS = 3_600_000;
/** Simulated time starts this far in the past, so that only a fast clock is ahead of the server. */
const START_AGE_MS = HOUR_MS;
const FAST_SKEW_MS = 48 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, 0, 0, -5000, -24 * HOUR_MS, FAST_SKEW_MS];
const GUEST_PROFILE = { ...TRUMPET_PROFILE, instrument: "flute", transposition: "flute" } as const;

export type ScheduleResult = {
  history: History;
  hasFastClock: boolean;
  /** One for each of the three devices. */
  snapshots: Snapshot[];
  /** What a new device pulls from the server. */
  serverSnapshot: Snapshot;
  eventCounts: Record<string, number>;
};

/** Plays random steps on two signed-in devices and a guest who links, then syncs without faults. */
export async function runSchedule(seed: number): Promise<ScheduleResult> {
  const random = createRandom(seed);
  const history = new History();
  const email = createEmail();
  const eventCounts: Record<string, number> = {};
  const skewsMs = [0, 1, 2].map(() => random.pick(CLOCK_SKEWS_MS));
  const startMs = Date.now() - START_AGE_MS;
  const devices: SimulatedDevice[] = [];
  let editIndex = 0;

  const isLinked = ({ services }: SimulatedDevice): boolean =>
    isLinkedAccount(services.auth.state.getState().account);

  function makeEdit({ services }: SimulatedDevice): Promise<void> {
    environment.countEvent("edit");
    editIndex++;
    const now = services.clock.getNow();
    return makeRandomEdit({ scope: getScope(services), now, editIndex, random, history });
  }

  async function syncDevice(device: SimulatedDevice): Promise<void> {
    if (isLinked(device) && !device.isSyncing) await device.syncWithFaults();
  }

  async function repeatPush(): Promise<void> {
    const request = environment.deliveredPushes.shift();
    if (request) await (await fetch(request)).text();
  }

  async function linkGuest(): Promise<void> {
    if (!isLinked(devices[2])) await signInAs(devices[2].services, email);
  }

  const environment: Environment = {
    random,
    deliveredPushes: [],
    actInFlight: (device) =>
      random.isBelow(0.7) ? makeEdit(device) : syncDevice(random.pick(devices)),
    countEvent: (name) => void (eventCounts[name] = (eventCounts[name] ?? 0) + 1),
  };

  for (const skewMs of skewsMs) {
    const clock = { getNow: () => new Date(startMs + editIndex * TICK_MS + skewMs) };
    devices.push(await createSimulatedDevice(clock, environment));
  }
  const [first, second, guest] = devices.map(({ services }) => services);
  await signInAs(first, email);
  await saveProfile(getScope(first), TRUMPET_PROFILE, first.clock.getNow());
  const editedAt = first.clock.getNow().toISOString();
  history.addEdit(PROFILE_ID, {
    value: getProfileValue(TRUMPET_PROFILE),
    baseValue: null,
    editedAt,
  });
  await syncOnce(first);
  await signInAs(second, email);
  await guest.auth.continueAsGuest();
  await saveProfile(getScope(guest), GUEST_PROFILE, new Date(guest.clock.getNow().getTime() + 1));

  const restart = (device: SimulatedDevice): Promise<void> => device.restart();
  const steps = [
    ...Array(8).fill(makeEdit),
    ...Array(6).fill(syncDevice),
    repeatPush,
    restart,
    linkGuest,
  ];
  for (let index = 0; index < STEP_COUNT; index++) await random.pick(steps)(random.pick(devices));

  await linkGuest();
  for (const { services } of devices) await syncOnce(services);
  while (environment.deliveredPushes.length > 0) await repeatPush();
  for (const { services } of devices) await syncOnce(services);
  const newDevice = await createSignedInDevice(email);
  await syncOnce(newDevice);
  return {
    history,
    hasFastClock: skewsMs.includes(FAST_SKEW_MS),
    snapshots: await Promise.all(devices.map(({ services }) => readSnapshot(getScope(services)))),
    serverSnapshot: await readSnapshot(getScope(newDevice)),
    eventCounts,
  };
}
