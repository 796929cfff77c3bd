import { createApiClient } from "@/src/services/api/client";
import { readCachedCatalogue } from "@/src/storage/catalogueCache";
import { createTestScope } from "@/src/testing/fixtures";
import { buildLesson } from "@/src/testing/lessonFixtures";
import { createJsonResponse, stubServer, type RouteHandler } from "@/src/testing/stubServer";

import { revalidateCatalogue } from "../catalogue";

const ETAG = 'W/"1"';
const LESSONS = [buildLesson()];

const serveCatalogue: RouteHandler = (request) =>
  request.headers.get("If-None-Match") === ETAG
    ? new Response(null, { status: 304 })
    : new Response(JSON.stringify({ lessons: LESSONS }), { headers: { ETag: ETAG } });

async function createFilledCache() {
  const { database } = await createTestScope();
  const revalidate = (handler: RouteHandler) => {
    stubServer({ "GET /catalogue": handler });
    return revalidateCatalogue({ api: createApiClient("http://localhost"), database }, "trumpet");
  };
  await revalidate(serveCatalogue);
  const readLessons = async () => (await readCachedCatalogue(database, "trumpet"))?.lessons;
  return { revalidate, readLessons };
}

test("an unchanged catalogue is not downloaded again", async () => {
  const { revalidate } = await createFilledCache();
  expect(await revalidate(serveCatalogue)).toBe(false);
});

test("a new catalogue replaces the cached one", async () => {
  const { revalidate, readLessons } = await createFilledCache();
  await revalidate(() => createJsonResponse({ lessons: [] }));
  expect(await readLessons()).toEqual([]);
});

test.each<[string, RouteHandler]>([
  ["a server error", () => createJsonResponse({ code: "service_unavailable" }, 503)],
  ["a Wi-Fi sign-in page", () => new Response("<html></html>")],
])("%s leaves the cache as it was", async (_, handler) => {
  const { revalidate, readLessons } = await createFilledCache();
  await expect(revalidate(handler)).rejects.toThrow();
  expect(await readLessons()).toEqual(LESSONS);
});
