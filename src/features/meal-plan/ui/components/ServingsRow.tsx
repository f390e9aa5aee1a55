import type { ReactNode } from "react";

import { Row } from "@/shared/ui/Row";
import { Stepper } from "@/shared/ui/Stepper";

import { MAX_SERVINGS } from "../../domain/plannedMeal";

interface ServingsRowProps {
  subtitle?: string;
  value: number;
  onChange: (servings: number) => void;
}

export function ServingsRow({ subtitle, value, onChange }: ServingsRowProps): ReactNode {
  return (
    <Row
      title="Servings"
      subtitle={subtitle}
      trailing={
        <Stepper noun="servings" value={value} min={1} max={MAX_SERVINGS} onChange={onChange} />
      }
    />
  );
}
