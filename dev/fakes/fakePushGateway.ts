import type { PushGateway, PushPermission, PushRegistration } from "@/shared/services/pushGateway";

export const FAKE_PUSH_TOKEN = "fake-push-token";

export class FakePushGateway implements PushGateway {
  permission: PushPermission = "requestable";
  /** What the user answers when `register` prompts. */
  promptAnswer: PushPermission = "granted";
  promptCount = 0;
  protected token = FAKE_PUSH_TOKEN;
  private tokenHandler?: (registration: PushRegistration) => void;
  private openHandler?: (kitCode: string) => void;
  private unhandledKitCode?: string;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<PushRegistration | null> {
    if (this.permission === "requestable") {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission === "granted" ? { token: this.token, platform: "ios" } : null;
  }

  onTokenChange(handler: (registration: PushRegistration) => void): () => void {
    this.tokenHandler = handler;
    return () => (this.tokenHandler = undefined);
  }

  onOpen(handler: (kitCode: string) => void): () => void {
    this.openHandler = handler;
    if (this.unhandledKitCode) handler(this.unhandledKitCode);
    this.unhandledKitCode = undefined;
    return () => (this.openHandler = undefined);
  }

  changeToken(token: string): void {
    this.token = token;
    this.tokenHandler?.({ token, platform: "ios" });
  }

  tapNotification(kitCode: string): void {
    if (this.openHandler) this.openHandler(kitCode);
    else this.unhandledKitCode = kitCode;
  }
}
