import { type ReactNode, useState } from "react";

import { useShouldOfferPush } from "@/features/notifications/application/pushQueries";
import { PUSH_OFFER_TITLE, PushOffer } from "@/features/notifications/ui/components/PushOffer";
import { isRetryableError } from "@/shared/api/apiError";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { DateField } from "@/shared/ui/DateField";
import { Sheet } from "@/shared/ui/Sheet";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { useToday } from "@/shared/useToday";

import { useMarkKitSent } from "../../application/kitQueries";
import type { Kit } from "../../domain/kit";

export function MarkAsSentSheet({ kit, onClose }: { kit: Kit; onClose: () => void }): ReactNode {
  const today = useToday();
  const [sentOn, setSentOn] = useState(today);
  const { mutate: markSent, error, isPending } = useMarkKitSent(kit.code);
  const shouldOfferPush = useShouldOfferPush();
  const [isOfferingPush, setIsOfferingPush] = useState(false);

  function confirmDate(): void {
    markSent(sentOn, {
      onSuccess() {
        playSuccessHaptic();
        if (shouldOfferPush) setIsOfferingPush(true);
        else onClose();
      },
    });
  }

  if (isOfferingPush) {
    return (
      <Sheet title={PUSH_OFFER_TITLE} onClose={onClose}>
        <PushOffer onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Mark as sent" onClose={onClose}>
      <DateField
        label="When did you post your sample?"
        hint="Results take about four weeks from this day."
        value={sentOn}
        // The collection date can be after today in a time zone further west.
        minimumDate={kit.collectedOn < today ? kit.collectedOn : today}
        maximumDate={today}
        onChange={setSentOn}
      />
      <ErrorBanner error={error} onRetry={isRetryableError(error) ? confirmDate : undefined} />
      <Button label="Confirm" onPress={confirmDate} isBusy={isPending} className="mt-2" />
    </Sheet>
  );
}
