import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { PushPermission, PushRegistration } from "@/shared/services/pushGateway";

import { FakePushGateway } from "../fakes/fakePushGateway";

const TOKEN_KEY = "dev.push-token";

export interface RelayedNotification {
  title: string;
  message: string;
  data: { body: { kitCode: string } };
}

/**
 * The fake, connected to the relay stand-in. It keeps its permission across reloads, and each
 * browser or phone has its own token, because a token belongs to one user at a time.
 */
export class PreviewPushGateway extends FakePushGateway {
  override async getPermission(): Promise<PushPermission> {
    return (await AsyncStorage.getItem(TOKEN_KEY)) ? "granted" : "requestable";
  }

  override async register(): Promise<PushRegistration | null> {
    this.token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `${this.token}-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, this.token);
    return super.register();
  }

  async collectNotifications(): Promise<RelayedNotification[]> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (!token) return [];
    const url = `${process.env.EXPO_PUBLIC_RELAY_URL}/devices/${token}/collect`;
    return (await fetch(url, { method: "POST" })).json();
  }
}
