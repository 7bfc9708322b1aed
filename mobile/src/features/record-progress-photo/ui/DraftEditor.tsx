import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { POSE_OPTIONS } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { DateChip, SegmentedPicker, spacing } from "@/shared/ui";

import type { CheckIn } from "../model/useCheckIn";
import type { PhotoDraft } from "../model/usePhotoDraft";
import { AlignmentEditor } from "./AlignmentEditor";
import type { Overlay } from "./FrameGuides";

interface DraftEditorProps {
  checkIn: CheckIn;
  draft: PhotoDraft;
  overlay: Overlay;
}

export function DraftEditor({ checkIn, draft, overlay }: DraftEditorProps): ReactNode {
  return (
    <AlignmentEditor
      title={<DateChip title={t("photos.checkIn.date")} date={draft.date} onChange={checkIn.setDraftDate} />}
      source={draft}
      alignment={checkIn.draftAlignment}
      overlay={overlay}
      saveLabel={t(`photos.align.save.${checkIn.pose}`)}
      isSaving={checkIn.isSaving}
      onSave={() => checkIn.saveDraft(draft)}
      onRetake={checkIn.discardDraft}
    >
      {(draft.isImported || draft.date !== checkIn.date) && (
        <View style={styles.poses}>
          <SegmentedPicker options={POSE_OPTIONS} value={checkIn.pose} onChange={checkIn.selectPose} />
        </View>
      )}
    </AlignmentEditor>
  );
}

const styles = StyleSheet.create({ poses: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
