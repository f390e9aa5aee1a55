import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { z } from "zod";

import { hasErrorCode, isRetryableError } from "@/shared/api/apiError";
import { getErrorMessage } from "@/shared/api/errorMessages";
import { addIsoDays } from "@/shared/format/dates";
import { useOpenWebsite } from "@/shared/services/useOpenWebsite";
import { Banner, ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { DateField } from "@/shared/ui/DateField";
import { FormTextField } from "@/shared/ui/FormTextField";
import { IconButton } from "@/shared/ui/IconButton";
import { FormScreen } from "@/shared/ui/Screen";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { useToday } from "@/shared/useToday";

import { useLinkKit } from "../../application/kitQueries";
import { type Kit, MAX_SAMPLE_AGE_DAYS } from "../../domain/kit";
import { KIT_CODE_LENGTH, kitCodeSchema, normalizeKitCode } from "../../domain/kitCode";
import { getLookalikeHint } from "../../domain/lookalikeHint";
import { KitScanner } from "../components/KitScanner";

const linkFormSchema = z.object({ code: kitCodeSchema, collectedOn: z.string() });

function openLinkedKit({ code, questionnaireSubmitted }: Kit): void {
  playSuccessHaptic();
  router.replace(questionnaireSubmitted ? `/kits/${code}` : `/kits/${code}/questionnaire`);
}

export function LinkKitScreen(): ReactNode {
  const today = useToday();
  const openWebsite = useOpenWebsite();
  const { mutate: linkKit, reset: clearServerError, error, isPending } = useLinkKit();
  const { control, formState, handleSubmit, setValue, trigger, clearErrors } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { code: "", collectedOn: today },
    reValidateMode: "onSubmit",
  });
  const { field: dateField } = useController({ control, name: "collectedOn" });
  const codeText = useWatch({ control, name: "code" });
  const [isTyping, setIsTyping] = useState(false);

  const isCodeError = hasErrorCode(error, "kit_not_found", "kit_linked_to_another_user");
  const isDateError = hasErrorCode(error, "collection_date_out_of_range");
  const isCodeInvalid = formState.errors.code !== undefined;
  // Some confusions keep the check digit valid, and then only the server rejects the code.
  const lookalikeHint =
    isCodeInvalid || hasErrorCode(error, "kit_not_found") ? getLookalikeHint(codeText) : null;

  const submitForm = handleSubmit((link) => {
    Keyboard.dismiss();
    linkKit(link, { onSuccess: openLinkedKit });
  });

  function handleCodeChange(text: string): void {
    if (error) clearServerError();
    clearErrors("code");
    if (normalizeKitCode(text).length >= KIT_CODE_LENGTH) void trigger("code");
  }

  function showScanner(): void {
    Keyboard.dismiss();
    setIsTyping(false);
  }

  return (
    <FormScreen
      header={<TitleBar title="Link your kit" />}
      footer={
        <>
          {!isCodeError && !isDateError && (
            <ErrorBanner error={error} onRetry={isRetryableError(error) ? submitForm : undefined} />
          )}
          <Button
            label="Link kit"
            onPress={submitForm}
            isBusy={isPending}
            isDisabled={isCodeInvalid}
          />
        </>
      }
    >
      {/* Hidden while typing, so that the input and its error fit above the keyboard. */}
      {!isTyping && (
        <>
          <KitScanner
            onScan={(code) => {
              setValue("code", code);
              handleCodeChange(code);
            }}
          />
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-border" />
            <Text color="textMuted">or type it</Text>
            <View className="h-px flex-1 bg-border" />
          </View>
        </>
      )}
      <FormTextField
        control={control}
        name="code"
        label="Kit code"
        hint={`${KIT_CODE_LENGTH} letters and numbers`}
        error={isCodeError ? getErrorMessage(error) : undefined}
        onChangeText={handleCodeChange}
        onFocus={() => setIsTyping(true)}
        trailing={
          isTyping && (
            <IconButton
              icon="scan-outline"
              label="Scan instead"
              color="accent"
              onPress={showScanner}
            />
          )
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        className="tracking-[3px]"
      />
      {lookalikeHint !== null && <Banner icon="bulb-outline" message={lookalikeHint} isAlert />}
      <DateField
        label="When did you collect your sample?"
        hint={`Within the last ${MAX_SAMPLE_AGE_DAYS} days`}
        error={isDateError ? getErrorMessage(error) : undefined}
        value={dateField.value}
        minimumDate={addIsoDays(today, -MAX_SAMPLE_AGE_DAYS)}
        maximumDate={today}
        onChange={(date) => {
          dateField.onChange(date);
          if (isDateError) clearServerError();
        }}
      />
      <Button
        label="Older sample? Contact support"
        variant="link"
        isCompact
        className="-ml-1 -mt-3 self-start"
        onPress={() => openWebsite("support")}
      />
    </FormScreen>
  );
}
