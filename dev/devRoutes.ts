import type { Client } from "openapi-fetch";

import { sendRequest, type ApiClient } from "@/src/services/api/client";

type JsonContent<Body> = { content: { "application/json": Body } };
type DevPaths = Record<
  `/dev/${string}`,
  { post: { requestBody: JsonContent<object>; responses: { 200: JsonContent<unknown> } } }
>;

/** Calls a route of the server's dev entry. Those routes are not in the OpenAPI file. */
export async function postDevRoute<Result = void>(
  api: ApiClient,
  path: `/dev/${string}`,
  body: object = {},
): Promise<Result> {
  const devApi = api as unknown as Client<DevPaths>;
  return (await sendRequest((signal) => devApi.POST(path, { body, signal }))) as Result;
}
