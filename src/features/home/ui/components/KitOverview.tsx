import type { ReactNode } from "react";

import type { Kit } from "@/features/kits/domain/kit";
import { Card } from "@/shared/ui/Card";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";

import { FirstKitCard } from "./FirstKitCard";
import { KitCarousel } from "./KitCarousel";

/** `kits` is undefined while it loads. */
export function KitOverview({ kits }: { kits: Kit[] | undefined }): ReactNode {
  if (kits?.length === 0) return <FirstKitCard />;
  // The key returns the carousel to its first page when a kit is linked or deleted.
  if (kits) return <KitCarousel key={kits.length} kits={kits} />;
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock className="mb-4 h-4 w-2/5 rounded-full" />
        <SkeletonBlock className="h-3 w-1/3 rounded-full" />
        <SkeletonBlock className="h-7 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
      </Skeleton>
    </Card>
  );
}
