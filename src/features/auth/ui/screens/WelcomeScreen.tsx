import type { ReactNode } from "react";

import { Logo } from "@/shared/ui/Logo";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

export function WelcomeScreen(): ReactNode {
  return (
    <ScrollScreen header={<TitleBar title="Innerleaf" isTab />}>
      <Logo size={64} />
    </ScrollScreen>
  );
}
