import { subscribeToLiveEvents } from "../liveEvents";

let sockets;
let handlers;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = class {
    static OPEN = 1;
    readyState = 0;
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  };
  handlers = { onRecordsChanged: jest.fn(), onEntitlementChanged: jest.fn() };
  unsubscribe = subscribeToLiveEvents("https://api.example.com", "secret", handlers);
});

afterEach(() => jest.useRealTimers());

test("sends the token in the first message, and not in the URL", () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe("wss://api.example.com/live");
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test.each([
  ["ready", 1, 1],
  ["sync", 1, 0],
  ["entitlement", 0, 1],
  ["unknown", 0, 0],
])("a %s event starts %i syncs and %i entitlement checks", (type, syncCount, checkCount) => {
  sockets[0].onmessage({ data: JSON.stringify({ type }) });

  expect(handlers.onRecordsChanged).toHaveBeenCalledTimes(syncCount);
  expect(handlers.onEntitlementChanged).toHaveBeenCalledTimes(checkCount);
});

test("reconnects after a lost connection", () => {
  sockets[0].onclose({ code: 1006 });
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

test("does not reconnect after unsubscribing", () => {
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test("closes a socket that opens after unsubscribing, without sending the token", () => {
  unsubscribe();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets[0].send).not.toHaveBeenCalled();
});
