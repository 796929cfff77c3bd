import type { Lesson } from "@/src/domain/lessons/lesson";
import type { Instrument } from "@/src/domain/music/instruments";

import type { Database } from "./database";
import { defineStoredValue, getDeviceScope, type StoredValue } from "./storedValues";

/** `lessons` is in curriculum order, as the server sends it. */
export type CachedCatalogue = { etag: string | null; lessons: Lesson[] };

function defineCatalogueValue(instrument: Instrument): StoredValue<CachedCatalogue> {
  return defineStoredValue(`catalogue:${instrument}`);
}

/** The catalogue is public, so every account on the device shares one copy. */
export function readCachedCatalogue(
  database: Database,
  instrument: Instrument,
): Promise<CachedCatalogue | null> {
  return defineCatalogueValue(instrument).read(getDeviceScope(database));
}

export function writeCachedCatalogue(
  database: Database,
  instrument: Instrument,
  catalogue: CachedCatalogue,
): Promise<void> {
  return defineCatalogueValue(instrument).write(getDeviceScope(database), catalogue);
}
