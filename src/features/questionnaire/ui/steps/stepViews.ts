import moonIllustration from "@lobehub/fluent-emoji-3d/assets/1f319.webp";
import waveIllustration from "@lobehub/fluent-emoji-3d/assets/1f44b.webp";
import pillIllustration from "@lobehub/fluent-emoji-3d/assets/1f48a.webp";
import rulerIllustration from "@lobehub/fluent-emoji-3d/assets/1f4cf.webp";
import saladIllustration from "@lobehub/fluent-emoji-3d/assets/1f957.webp";
import peanutsIllustration from "@lobehub/fluent-emoji-3d/assets/1f95c.webp";
import stethoscopeIllustration from "@lobehub/fluent-emoji-3d/assets/1fa7a.webp";
import type { ComponentType } from "react";

import { AboutFields } from "./AboutFields";
import { AllergyFields } from "./AllergyFields";
import { AntibioticsFields } from "./AntibioticsFields";
import { BodyFields } from "./BodyFields";
import { DietFields } from "./DietFields";
import { DigestionFields } from "./DigestionFields";
import { SleepFields } from "./SleepFields";
import type { StepFieldsProps } from "./stepFieldsProps";
import type { StepId } from "../../domain/steps";

interface StepView {
  illustration: number;
  Fields: ComponentType<StepFieldsProps>;
}

export const STEP_VIEWS: Record<StepId, StepView> = {
  about: { illustration: waveIllustration, Fields: AboutFields },
  body: { illustration: rulerIllustration, Fields: BodyFields },
  diet: { illustration: saladIllustration, Fields: DietFields },
  digestion: { illustration: stethoscopeIllustration, Fields: DigestionFields },
  antibiotics: { illustration: pillIllustration, Fields: AntibioticsFields },
  sleep: { illustration: moonIllustration, Fields: SleepFields },
  allergies: { illustration: peanutsIllustration, Fields: AllergyFields },
};
