import type { ReactNode } from "react";

import { type Profile, useProfile } from "@/features/account/application/profileQueries";
import { ErrorState } from "@/shared/ui/EmptyState";
import { FormScreen } from "@/shared/ui/Screen";
import { SkeletonCards } from "@/shared/ui/Skeleton";
import { TitleBar } from "@/shared/ui/TitleBar";

interface ProfileLoaderProps {
  title: string;
  children: (profile: Profile) => ReactNode;
}

/** The loading and error states of an edit screen that a link opened before the profile loaded. */
export function ProfileLoader({ title, children }: ProfileLoaderProps): ReactNode {
  const { data: profile, error, refetch } = useProfile();
  if (profile) return children(profile);
  return (
    <FormScreen header={<TitleBar title={title} />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={2} />}
    </FormScreen>
  );
}
