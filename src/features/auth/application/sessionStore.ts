import { createContext } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { type AccountScope, openAccountScope } from "@/shared/account/accountScope";
import type { Schemas } from "@/shared/api/types";
import type { Services } from "@/shared/services/services";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { useRequiredContext } from "@/shared/useRequiredContext";

import { createSessionStorage, type Session } from "../infrastructure/sessionStorage";

export interface SessionState {
  status: "starting" | "signedOut" | "signedIn";
  scope: AccountScope | null;
  restoreSession(): Promise<void>;
  signIn(result: Schemas["SignInResult"]): Promise<void>;
  /** Erases the account's data from the device, unsynced edits included, and revokes the token. */
  signOut(): Promise<void>;
}

export function createSessionStore(
  services: Services,
  channels: SyncChannel<unknown>[],
): StoreApi<SessionState> {
  const sessionStorage = createSessionStorage(services.tokenStorage);

  return createStore<SessionState>((set, get) => {
    async function openSession(session: Session): Promise<void> {
      const scope = await openAccountScope(
        services,
        session.userId,
        {
          getToken: () => session.token,
          // Drafts and queued edits stay, for when the same user signs in again.
          onUnauthorized: () => void closeSession(scope).then(scope.eraseCache),
        },
        channels,
      );
      set({ status: "signedIn", scope });
    }

    async function closeSession(scope: AccountScope): Promise<void> {
      if (get().scope !== scope) return;
      set({ status: "signedOut", scope: null });
      scope.close();
      await sessionStorage.remove();
    }

    return {
      status: "starting",
      scope: null,
      async restoreSession() {
        const session = await sessionStorage.read();
        if (session) await openSession(session);
        else set({ status: "signedOut" });
      },
      async signIn({ token, user }) {
        const session = { userId: user.id, token };
        await sessionStorage.write(session);
        await openSession(session);
      },
      async signOut() {
        const { scope } = get();
        if (!scope) return;
        await closeSession(scope);
        await scope.eraseAllData();
        await scope.api.DELETE("/v1/auth/session");
      },
    };
  });
}

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionStoreContext, "SessionStoreContext"), selector);
}
