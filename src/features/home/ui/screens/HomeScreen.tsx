import type { ReactNode } from "react";

import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

export function HomeScreen(): ReactNode {
  return (
    <ScrollScreen header={<TitleBar title="Home" isTab />}>
      <ConnectionBanner />
    </ScrollScreen>
  );
}
