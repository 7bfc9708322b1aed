import type { ReactNode } from "react";
import { View } from "react-native";

import { useUnfinishedRestorePrompt } from "@/features/back-up-account";
import { useScanDraftPrompt } from "@/features/estimate-meal";
import { useStorageFaultPrompt } from "@/features/explain-storage-fault";
import { useReviewPrompt } from "@/features/review-week";
import { useSyncBlockedPrompt, useSyncOfferPrompt } from "@/features/sync-cloud";
import { PromptCard, TransitionTapGuard } from "@/shared/ui";

import { useMilestonePrompt } from "../model/useMilestonePrompt";
import { useRestartPrompt } from "../model/useRestartPrompt";

/** Shows at most one prompt. Each hook returns null unless its prompt is due. */
export function PromptSlot(): ReactNode {
  const promptsByPriority = [
    // In priority order: possible data loss, unfinished actions, offers.
    useStorageFaultPrompt(),
    useSyncBlockedPrompt(),
    useUnfinishedRestorePrompt(),
    useScanDraftPrompt(),
    // A review is due every week, so it would hide every note from a user who ignores reviews.
    useMilestonePrompt(),
    useReviewPrompt(),
    useRestartPrompt(),
    useSyncOfferPrompt(),
  ];
  const prompt = promptsByPriority.find(candidate => candidate !== null);
  if (!prompt) return null;
  return (
    <View>
      <PromptCard {...prompt} />
      <TransitionTapGuard contentKey={prompt.title} />
    </View>
  );
}
