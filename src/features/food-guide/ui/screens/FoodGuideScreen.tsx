import type { ReactNode } from "react";

import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

export function FoodGuideScreen(): ReactNode {
  return (
    <ScrollScreen header={<TitleBar title="Food guide" isTab />}>
      <ConnectionBanner />
    </ScrollScreen>
  );
}
