import { openURL } from "expo-linking";

import { showToast } from "@/shared/ui/toastStore";

import type { WebsitePage } from "./config";
import { useServices } from "./services";

export function useOpenWebsite(): (page: WebsitePage) => void {
  const { config } = useServices();
  return (page) => {
    const url = `${config.websiteUrl}/${page}`;
    openURL(url).catch(() => showToast({ message: `Open ${url} in your browser.` }));
  };
}
