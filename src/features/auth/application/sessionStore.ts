import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import { type AccountScope, openAccountScope } from "@/shared/account/accountScope";
import { subscribeToResume } from "@/shared/api/connectivity";
import type { Schemas } from "@/shared/api/types";
import type { Services } from "@/shared/services/services";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { showToast } from "@/shared/ui/toastStore";
import { useRequiredContext } from "@/shared/useRequiredContext";

import type { SessionNotice } from "../domain/sessionNotice";
import { createRevocationQueue } from "../infrastructure/revocationQueue";
import { createSessionStorage, type Session } from "../infrastructure/sessionStorage";
import { renewTokenIfDue } from "../infrastructure/tokenRenewal";

export interface SessionState {
  status: "starting" | "signedOut" | "signedIn";
  scope: AccountScope | null;
  notice: SessionNotice | null;
  /** Restores the session and keeps tokens renewed or revoked. Returns a function that stops it. */
  start(): () => void;
  restoreSession(): Promise<void>;
  signIn(result: Schemas["SignInResult"]): Promise<void>;
  /** Erases the account's data from the device, unsynced edits included, and revokes the token. */
  signOut(): Promise<void>;
  /** Erases the device's data of an account that the server has deleted. */
  eraseDeletedAccount(scope: AccountScope): Promise<void>;
}

export function createSessionStore(
  services: Services,
  channels: SyncChannel<unknown>[],
): StoreApi<SessionState> {
  const sessionStorage = createSessionStorage(services.tokenStorage, AsyncStorage);
  const revocationQueue = createRevocationQueue(services);
  let active: { session: Session; scope: AccountScope } | undefined;

  return createStore<SessionState>((set, get) => {
    async function openSession(session: Session): Promise<void> {
      // A scope reads the token of its own session, so a late request is never another user's.
      const credentials = {
        getToken: () => session.token,
        onUnauthorized: () => void expireSession(session),
      };
      const scope = await openAccountScope(services, session.userId, credentials, channels);
      active = { session, scope };
      set({ status: "signedIn", scope, notice: null });
    }

    async function endSession(
      notice: SessionNotice | null,
      eraseData: () => Promise<unknown>,
    ): Promise<void> {
      const { scope } = get();
      active = undefined;
      set({ status: "signedOut", scope: null, notice });
      scope?.close();
      try {
        // The session goes last, so that an interrupted erase leaves no data without an owner.
        await eraseData().finally(sessionStorage.remove);
      } catch {
        set({ notice: { reason: "eraseFailed" } });
      }
    }

    /** Drafts and queued edits stay, for when the same user signs in again. */
    async function expireSession(session: Session): Promise<void> {
      if (active?.session !== session) return;
      const pendingChangeCount = active.scope.syncQueue.store.getState().entries.length;
      await endSession({ reason: "expired", pendingChangeCount }, active.scope.eraseCache);
    }

    async function renewSession(): Promise<void> {
      if (!active) return;
      const { session, scope } = active;
      try {
        const renewedSession = await renewTokenIfDue(scope.api, session);
        if (!renewedSession || active?.session !== session) return;
        await sessionStorage.write(renewedSession);
        Object.assign(session, renewedSession);
      } catch {
        // The previous token stays valid, and the next start or resume tries again.
      }
    }

    function maintainTokens(): void {
      void renewSession();
      void revocationQueue.flush();
    }

    return {
      status: "starting",
      scope: null,
      notice: null,
      start() {
        void get().restoreSession();
        const unsubscribe = subscribeToResume(maintainTokens);
        return () => {
          unsubscribe();
          revocationQueue.cancelRetry();
          get().scope?.close();
        };
      },
      async restoreSession() {
        try {
          const stored = await sessionStorage.read();
          if (!stored) set({ status: "signedOut", notice: null });
          else if (!stored.isOrphaned) await openSession(stored.session);
          else await endSession(null, () => revocationQueue.enqueue(stored.session.token));
        } catch {
          set({ status: "signedOut", notice: { reason: "restoreFailed" } });
        }
        maintainTokens();
      },
      async signIn({ token, user }) {
        const session = { userId: user.id, token, issuedAtMs: Date.now() };
        await sessionStorage.write(session).catch(() => {
          showToast({ message: "We couldn’t save your sign-in, so we’ll ask again next time." });
        });
        await openSession(session);
      },
      async signOut() {
        if (!active) return;
        const { session, scope } = active;
        await endSession(null, () =>
          Promise.all([scope.eraseAllData(), revocationQueue.enqueue(session.token)]),
        );
      },
      eraseDeletedAccount: (scope) => endSession({ reason: "accountDeleted" }, scope.eraseAllData),
    };
  });
}

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionStoreContext, "SessionStoreContext"), selector);
}
