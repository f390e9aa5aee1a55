import type { EventSocket } from "@/shared/services/eventSocket";

/** Connects to nothing. A test plays the server through the `emit` methods. */
export class FakeWebSocket implements EventSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  private readonly listeners = new Map<string, (event: never) => void>();

  constructor(readonly url: string) {}

  addEventListener(type: string, listener: (event: never) => void): void {
    this.listeners.set(type, listener);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.emitClose(1000);
  }

  emitOpen(): void {
    this.emit("open", {});
  }

  emitMessage(message: object): void {
    this.emit("message", { data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.emit("close", { code });
  }

  private emit(type: string, event: object): void {
    this.listeners.get(type)?.(event as never);
  }
}
