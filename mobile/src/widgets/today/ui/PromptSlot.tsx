import type { ReactNode } from "react";
import { View } from "react-native";

import { useUnfinishedRestorePrompt } from "@/features/back-up-account";
import { useScanDraftPrompt } from "@/features/estimate-meal";
import { useStorageFaultPrompt } from "@/features/explain-storage-fault";
import { useReviewPrompt } from "@/features/review-week";
import { useSyncBlockedPrompt, useSyncOfferPrompt } from "@/features/sync-cloud";
import { type Prompt, PromptCard, TransitionTapGuard } from "@/shared/ui";

import { useMilestonePrompt } from "../model/useMilestonePrompt";
import { useRestartPrompt } from "../model/useRestartPrompt";

function GuardedPromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  return (
    <View>
      <PromptCard {...prompt} />
      <TransitionTapGuard contentKey={prompt.title} />
    </View>
  );
}

/** Shows at most one prompt: a warning of data loss above `children`, or any other below them. */
export function PromptSlot({ children }: { children: ReactNode }): ReactNode {
  // Each list is in priority order, and each hook returns null unless its prompt is due.
  const warning = [useStorageFaultPrompt(), useSyncBlockedPrompt(), useUnfinishedRestorePrompt()].find(Boolean);
  const suggestion = [
    useScanDraftPrompt(),
    // A review is due every week, so it would hide every note from a user who ignores reviews.
    useMilestonePrompt(),
    useReviewPrompt(),
    useRestartPrompt(),
    useSyncOfferPrompt(),
  ].find(Boolean);
  return (
    <>
      {warning && <GuardedPromptCard prompt={warning} />}
      {children}
      {!warning && suggestion && <GuardedPromptCard prompt={suggestion} />}
    </>
  );
}
