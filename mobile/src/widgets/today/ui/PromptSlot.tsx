import type { ReactNode } from "react";

import { useScanDraftPrompt } from "@/features/estimate-meal";
import { useStorageFaultPrompt } from "@/features/explain-storage-fault";
import { useReviewPrompt } from "@/features/review-week";
import { useSyncBlockedPrompt, useSyncOfferPrompt } from "@/features/sync-cloud";
import { PromptCard } from "@/shared/ui";

import { useMilestonePrompt } from "../model/useMilestonePrompt";
import { useRestartPrompt } from "../model/useRestartPrompt";

/** Shows at most one prompt, and the milestone note. Each hook returns null unless its prompt is due. */
export function PromptSlot(): ReactNode {
  const promptsByPriority = [
    // Data at risk comes first, then unfinished work, then offers.
    useStorageFaultPrompt(),
    useSyncBlockedPrompt(),
    useScanDraftPrompt(),
    useReviewPrompt(),
    useRestartPrompt(),
    useSyncOfferPrompt(),
  ];
  const prompt = promptsByPriority.find(candidate => candidate !== null);
  // The note and the weekly review each last a week, so either would otherwise hide the other until it expires.
  const milestoneNote = useMilestonePrompt();
  return (
    <>
      {prompt && <PromptCard {...prompt} />}
      {milestoneNote && <PromptCard {...milestoneNote} />}
    </>
  );
}
