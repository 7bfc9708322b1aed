import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { POSE_OPTIONS, type ProgressPhoto } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import {
  Button,
  DateChip,
  EmptyState,
  Icon,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedPicker,
  WrapRow,
} from "@/shared/ui";

import { MIN_PHOTO_COUNT, SPEEDS, type Timelapse } from "../model/useTimelapse";
import type { VideoExport } from "../model/useVideoExport";
import { TimelapsePlayer } from "./TimelapsePlayer";

const SPEED_OPTIONS = SPEEDS.map(speed => ({ value: speed, label: t(`photos.timelapse.speeds.${speed}`) }));

interface TimelapseEditorProps {
  timelapse: Timelapse;
  videoExport: VideoExport;
  formatCaption: (photo: ProgressPhoto) => string;
  /** Offered when the pose has too few photos. */
  emptyAction: ReactNode;
}

export function TimelapseEditor({
  timelapse,
  videoExport,
  formatCaption,
  emptyAction,
}: TimelapseEditorProps): ReactNode {
  const { pose, photos, startDate, endDate } = timelapse;
  const { state, startExport } = videoExport;
  const isPlayable = photos.length >= MIN_PHOTO_COUNT;
  return (
    <Screen
      header={<ScreenHeader title={t("photos.timelapse.title")} />}
      footer={
        isPlayable && (
          <>
            {state.status === "idle" && state.failureMessage && <Notice isError message={state.failureMessage} />}
            <Button icon="film-outline" label={t("photos.timelapse.export")} onPress={startExport} />
          </>
        )
      }
    >
      <SegmentedPicker options={POSE_OPTIONS} value={pose} onChange={timelapse.setPose} />
      {timelapse.posePhotoCount < MIN_PHOTO_COUNT ? (
        <EmptyState
          icon="film-outline"
          title={t("photos.timelapse.emptyTitle")}
          message={t("photos.timelapse.emptyMessage")}
        >
          {emptyAction}
        </EmptyState>
      ) : (
        <>
          {isPlayable ? (
            <TimelapsePlayer
              key={`${pose}/${startDate}/${endDate}`}
              photos={photos}
              photosPerSecond={timelapse.photosPerSecond}
              formatCaption={formatCaption}
            />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t("photos.timelapse.rangeTitle")}
              message={t("photos.timelapse.rangeMessage")}
            >
              <Button variant="secondary" label={t("photos.timelapse.resetRange")} onPress={timelapse.resetRange} />
            </EmptyState>
          )}
          <WrapRow style={styles.range}>
            <DateChip title={t("photos.timelapse.startDate")} date={startDate} onChange={timelapse.setStartDate} />
            <Icon name="arrow-forward" size={16} color="secondaryText" />
            <DateChip title={t("photos.timelapse.endDate")} date={endDate} onChange={timelapse.setEndDate} />
          </WrapRow>
          <SegmentedPicker options={SPEED_OPTIONS} value={timelapse.speed} onChange={timelapse.setSpeed} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ range: { alignItems: "center", justifyContent: "center" } });
