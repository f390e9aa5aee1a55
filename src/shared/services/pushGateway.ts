import type { Schemas } from "@/shared/api/types";

export type PushRegistration = Schemas["PushRegistration"];

/** Once it is "denied", only the phone's settings can change it. */
export type PushPermission = "granted" | "requestable" | "denied";

export interface PushGateway {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /** Prompts while the permission is "requestable". Resolves to null if it is refused. */
  register(): Promise<PushRegistration | null>;
  /** Returns a function that unsubscribes. */
  onTokenChange(handler: (registration: PushRegistration) => void): () => void;
  /**
   * Reports each tap once, including the latest one made before subscribing, such as the tap that
   * launched the app. Returns a function that unsubscribes.
   */
  onOpen(handler: (kitCode: string) => void): () => void;
}
