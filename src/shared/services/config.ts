export interface AppConfig {
  apiUrl: string;
  websiteUrl: string;
}

export type WebsitePage = "kits" | "support" | "privacy" | "licences";

function parseBaseUrl(variableName: string, value: string | undefined): string {
  if (!value?.match(/^https?:\/\/./)) {
    throw new Error(`${variableName} must be an http(s) URL at build time, but is "${value}".`);
  }
  return value.replace(/\/+$/, "");
}

export function readConfig(): AppConfig {
  return {
    apiUrl: parseBaseUrl("EXPO_PUBLIC_API_URL", process.env.EXPO_PUBLIC_API_URL),
    websiteUrl: parseBaseUrl("EXPO_PUBLIC_WEBSITE_URL", process.env.EXPO_PUBLIC_WEBSITE_URL),
  };
}
