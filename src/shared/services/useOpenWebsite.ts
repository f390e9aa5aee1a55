import { openURL } from "expo-linking";

import { showToast } from "@/shared/ui/toastStore";

import type { WebsitePage } from "./config";
import { useServices } from "./services";

export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ message: `Open ${url} in your browser.` }));
}

export function useOpenWebsite(): (page: WebsitePage) => void {
  const { config } = useServices();
  return (page) => openLink(`${config.websiteUrl}/${page}`);
}
