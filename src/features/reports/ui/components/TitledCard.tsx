import type { ReactNode } from "react";

import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

export function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-2.5">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
