import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";

import { summarizeStep } from "../../domain/answerSummary";
import type { FormValues } from "../../domain/formValues";
import { STEPS } from "../../domain/steps";
import { STEP_VIEWS } from "../steps/stepViews";

interface AnswerListProps {
  values: FormValues;
  /** Omit it for a read-only list. */
  onSelectStep?: (stepIndex: number) => void;
}

export function AnswerList({ values, onSelectStep }: AnswerListProps): ReactNode {
  return (
    <View>
      {STEPS.map((step, index) => (
        <Fragment key={step.id}>
          {index > 0 && <Divider />}
          <Row
            title={step.section}
            subtitle={summarizeStep(step, values)}
            leading={<IllustrationTile source={STEP_VIEWS[step.id].illustration} size={44} />}
            onPress={onSelectStep && (() => onSelectStep(index))}
          />
        </Fragment>
      ))}
    </View>
  );
}
