export type RouteHandler = (request: Request) => Response | Promise<Response>;
/** Keyed by method and path: "GET /entitlement". */
export type Routes = Record<string, RouteHandler>;

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

/** Replaces `fetch`. A request that matches no route fails as an unreachable server does. */
export function stubServer(routes: Routes): void {
  globalThis.fetch = async (input) => {
    const request = input as Request;
    const route = `${request.method} ${new URL(request.url).pathname}`;
    if (!routes[route]) throw new TypeError(`No stub for ${route}`);
    return routes[route](request);
  };
}
