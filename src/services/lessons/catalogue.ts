import type { Instrument } from "@/src/domain/music/instruments";
import { ApiError } from "@/src/services/api/apiError";
import { sendRequest } from "@/src/services/api/client";
import type { AppServices } from "@/src/services/appServices";
import { readCachedCatalogue, writeCachedCatalogue } from "@/src/storage/catalogueCache";

const HTTP_NOT_MODIFIED = 304;

/** Brings the cached catalogue up to date, and returns whether it changed. */
export async function revalidateCatalogue(
  { api, database }: Pick<AppServices, "api" | "database">,
  instrument: Instrument,
): Promise<boolean> {
  const cache = await readCachedCatalogue(database, instrument);
  const params = { query: { instrument }, header: { "if-none-match": cache?.etag ?? undefined } };
  try {
    const catalogue = await sendRequest(async (signal) => {
      const { data, error, response } = await api.GET("/catalogue", { params, signal });
      return { data: data && { ...data, etag: response.headers.get("ETag") }, error, response };
    });
    await writeCachedCatalogue(database, instrument, catalogue);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === HTTP_NOT_MODIFIED) return false;
    throw error;
  }
}

/** Returns a signed URL that expires, so it is requested for each playback. */
export async function requestStreamUrl(
  { api, apiBaseUrl }: Pick<AppServices, "api" | "apiBaseUrl">,
  lessonId: string,
): Promise<string> {
  const params = { path: { lesson_id: lessonId } };
  const { url } = await sendRequest((signal) =>
    api.GET("/lessons/{lesson_id}/stream", { params, signal }),
  );
  return `${apiBaseUrl}${url}`;
}
