import { getBackoffDelayMs } from "./backoff";

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type LiveEventHandlers = { onRecordsChanged(): void; onEntitlementChanged(): void };

/** Listens to the server's hints, reconnecting with backoff. Returns a function that disconnects. */
export function subscribeToLiveEvents(
  apiBaseUrl: string,
  token: string,
  { onRecordsChanged, onEntitlementChanged }: LiveEventHandlers,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(message: MessageEvent<string>): void {
    const { type } = JSON.parse(message.data) as { type: string };
    failureCount = 0;
    // "ready" opens each connection, and events may have been missed before it.
    if (type === "ready" || type === "sync") onRecordsChanged();
    if (type === "ready" || type === "entitlement") onEntitlementChanged();
  }

  function handleClose({ code }: { code: number }): void {
    // The entitlement request then gets the 401, on which the auth service acts.
    if (code === UNAUTHORIZED_CLOSE_CODE) onEntitlementChanged();
    timer = setTimeout(openSocket, getBackoffDelayMs(++failureCount));
  }

  function openSocket(): void {
    socket = new WebSocket(`${apiBaseUrl.replace(/^http/, "ws")}/live`);
    // The token goes in a message, since proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() until the socket has opened.
    socket.onopen = () => socket.close();
    if (socket.readyState === WebSocket.OPEN) socket.close();
  };
}
