import { createJsonResponse, stubServer } from "@/src/testing/stubServer";

import { createApiClient, sendRequest } from "../client";

function requestHealth(handler, timeoutMs = undefined) {
  stubServer({ "GET /health": handler });
  const api = createApiClient("http://localhost");
  return sendRequest((signal) => api.GET("/health", { signal }), timeoutMs);
}

test("returns the body of a success", async () => {
  expect(await requestHealth(() => createJsonResponse({ status: "ok" }))).toEqual({ status: "ok" });
});

test("throws the server's error code", async () => {
  const response = createJsonResponse(
    { code: "service_unavailable", message: "MySQL is down" },
    503,
  );

  await expect(requestHealth(() => response)).rejects.toMatchObject({
    code: "service_unavailable",
    status: 503,
  });
});

test("reports the status of an error page from a proxy", async () => {
  const response = new Response("<h1>Bad gateway</h1>", { status: 502 });

  await expect(requestHealth(() => response)).rejects.toMatchObject({
    code: "http_error",
    status: 502,
  });
});

test("reports a timeout as a network error", async () => {
  const rejectOnAbort = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));

  await expect(requestHealth(rejectOnAbort, 10)).rejects.toMatchObject({ code: "network_error" });
});
