/** The part of WebSocket that the event stream uses. */
export interface EventSocket {
  addEventListener(type: "open", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: string }) => void): void;
  addEventListener(type: "close", listener: (event: { code: number }) => void): void;
  send(data: string): void;
  close(): void;
}
