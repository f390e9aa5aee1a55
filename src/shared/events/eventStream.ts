import { z } from "zod";

import type { Credentials } from "@/shared/api/client";
import type { Services } from "@/shared/services/services";

export const FIRST_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 s, so a longer silence means a broken connection. */
export const IDLE_TIMEOUT_MS = 60_000;
const CLOSE_UNAUTHORIZED = 4401;

const messageSchema = z.object({ type: z.string(), resource: z.string().optional() });

interface EventHandlers {
  /** Called after each connection, because earlier changes were not reported. */
  onReady(): void;
  onChange(resource: string): void;
}

function parseMessage(json: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Between half and all of the exponential delay, so that clients do not reconnect together. */
function computeReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Keeps a connection to /v1/events open. Returns a function that closes it. */
export function openEventStream(
  { config, createWebSocket }: Pick<Services, "config" | "createWebSocket">,
  credentials: Credentials,
  handlers: EventHandlers,
): () => void {
  let activeSocket: ReturnType<typeof createWebSocket> | undefined;
  /** The idle timeout while there is a socket, and otherwise the reconnect delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(timer);
    const socket = activeSocket;
    activeSocket = undefined;
    socket?.close();
  }

  function reconnectLater(): void {
    disconnect();
    timer = setTimeout(connect, computeReconnectDelay(failureCount));
    failureCount += 1;
  }

  function restartIdleTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnectLater, IDLE_TIMEOUT_MS);
  }

  function handleMessage(json: string): void {
    restartIdleTimeout();
    const message = parseMessage(json);
    if (message?.type === "ready") {
      failureCount = 0;
      handlers.onReady();
    } else if (message?.type === "changed" && message.resource) {
      handlers.onChange(message.resource);
    }
  }

  function handleClose(code: number): void {
    if (code !== CLOSE_UNAUTHORIZED) return reconnectLater();
    disconnect();
    credentials.onUnauthorized();
  }

  function connect(): void {
    const socket = createWebSocket(`${config.apiUrl.replace(/^http/, "ws")}/v1/events`);
    activeSocket = socket;
    restartIdleTimeout();
    // A socket can emit events after disconnect(), so each listener checks that it is current.
    socket.addEventListener("open", () => {
      if (socket === activeSocket) socket.send(JSON.stringify({ token: credentials.getToken() }));
    });
    socket.addEventListener("message", ({ data }) => {
      if (socket === activeSocket) handleMessage(data);
    });
    socket.addEventListener("close", ({ code }) => {
      if (socket === activeSocket) handleClose(code);
    });
  }

  connect();
  return disconnect;
}
