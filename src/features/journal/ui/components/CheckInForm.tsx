import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";

import { useRecordEditor } from "@/shared/sync/useRecordCollection";
import { Button } from "@/shared/ui/Button";
import { FieldError } from "@/shared/ui/Field";
import { FormScreen } from "@/shared/ui/Screen";
import { Sheet } from "@/shared/ui/Sheet";
import { Text } from "@/shared/ui/Text";
import { navigateBack } from "@/shared/ui/TitleBar";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import { ComfortPicker } from "./ComfortPicker";
import { RedFlagPicker } from "./RedFlagPicker";
import { StoolTypePicker } from "./StoolTypePicker";
import { SymptomPicker } from "./SymptomPicker";
import { type CheckIn, checkInSchema } from "../../domain/checkIn";
import { buildDoctorPrompt } from "../../domain/journalText";
import { checkInCollection } from "../../infrastructure/journalCollections";

function Question({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="subheading" weight="semibold" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface CheckInFormProps {
  header: ReactNode;
  date: string;
  savedCheckIn: CheckIn | undefined;
}

export function CheckInForm({ header, date, savedCheckIn }: CheckInFormProps): ReactNode {
  const { saveRecords } = useRecordEditor(checkInCollection);
  const [doctorPrompt, setDoctorPrompt] = useState<string>();
  const { control, handleSubmit, formState } = useForm<CheckIn>({
    resolver: zodResolver(checkInSchema),
    defaultValues: { date, symptoms: [], redFlags: [] },
    values: savedCheckIn,
    resetOptions: { keepDirtyValues: true, keepIsSubmitSuccessful: true },
  });
  const errorMessage = (formState.errors.comfort ?? formState.errors.stoolType)?.message;

  function saveCheckIn(checkIn: CheckIn): void {
    saveRecords([checkIn]);
    if (checkIn.redFlags.length > 0) return setDoctorPrompt(buildDoctorPrompt(checkIn.redFlags));
    playSuccessHaptic();
    showToast({ message: "Check-in saved" });
    navigateBack();
  }

  function closeDoctorPrompt(): void {
    // The sheet would otherwise stay, and take a second tap, while the screen slides away.
    setDoctorPrompt(undefined);
    navigateBack();
  }

  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <Button
        label="Save"
        onPress={handleSubmit(saveCheckIn)}
        isDisabled={formState.isSubmitting || formState.isSubmitSuccessful}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <Question title="How did your gut feel?">
        <Controller
          control={control}
          name="comfort"
          render={({ field }) => <ComfortPicker value={field.value} onChange={field.onChange} />}
        />
      </Question>
      <Question title="What was your stool like?">
        <Controller
          control={control}
          name="stoolType"
          render={({ field }) => <StoolTypePicker value={field.value} onChange={field.onChange} />}
        />
      </Question>
      <Question title="Any symptoms?">
        <Controller
          control={control}
          name="symptoms"
          render={({ field }) => <SymptomPicker value={field.value} onChange={field.onChange} />}
        />
      </Question>
      <Question title="Did you notice any of these?">
        <Controller
          control={control}
          name="redFlags"
          render={({ field }) => <RedFlagPicker value={field.value} onChange={field.onChange} />}
        />
      </Question>
      {doctorPrompt ? (
        <Sheet title="Please see a doctor" onClose={closeDoctorPrompt}>
          <Text>{doctorPrompt}</Text>
          <Text color="textMuted">Your check-in is saved. Innerleaf can’t tell the cause.</Text>
          <Button label="I understand" onPress={closeDoctorPrompt} className="mt-2" />
        </Sheet>
      ) : null}
    </FormScreen>
  );
}
