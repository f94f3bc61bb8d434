import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { addWords, advanceTime, getWord, openSession } from "@test/session";

class FakeWebSocket {
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: () => void;

  send(message: string) {
    this.sentMessages.push(message);
  }

  close() {
    this.isClosed = true;
  }
}

async function openSessionWithSockets() {
  const adapters = createFakeAdapters();
  const sockets: FakeWebSocket[] = [];
  adapters.http.openWebSocket = () => {
    sockets.push(new FakeWebSocket());
    return sockets.at(-1) as unknown as WebSocket;
  };
  return { ...(await openSession(adapters)), sockets, socket: sockets[0]! };
}

test("the first message carries the token", async () => {
  const { socket } = await openSessionWithSockets();

  socket.onopen?.();

  expect(socket.sentMessages).toEqual(['{"token":"learner"}']);
});

test("a message from the server triggers a pull", async () => {
  const { server, services, socket } = await openSessionWithSockets();
  await addWords((await openSession(createFakeAdapters(server))).services, "blunt");

  socket.onmessage?.();
  await advanceTime(0);

  expect(await getWord(services, "blunt")).toBeDefined();
});

test("a lost connection reopens after a delay", async () => {
  const { socket, sockets } = await openSessionWithSockets();

  socket.onclose?.();
  await advanceTime(1000);

  expect(sockets).toHaveLength(2);
});

test("the socket closes in the background", async () => {
  const { adapters, socket } = await openSessionWithSockets();

  adapters.appLifecycle.emit(false);

  expect(socket.isClosed).toBe(true);
});
