import { useState } from "react";

import { type Pose, type ProgressPhoto, usePosePhotos } from "@/entities/progress-photo";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

export const MIN_PHOTO_COUNT = 2;
export const SPEEDS = ["slow", "medium", "fast"] as const;
type Speed = (typeof SPEEDS)[number];
const PHOTOS_PER_SECOND: Record<Speed, number> = { slow: 2, medium: 5, fast: 10 };

interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Timelapse extends DateRange {
  pose: Pose;
  speed: Speed;
  photosPerSecond: number;
  /** The photos of `pose` in the date range, oldest first. */
  photos: ProgressPhoto[];
  /** The number of photos of `pose` on all dates. */
  posePhotoCount: number;
  setPose: (pose: Pose) => void;
  setSpeed: (speed: Speed) => void;
  setStartDate: (date: CalendarDate) => void;
  setEndDate: (date: CalendarDate) => void;
  resetRange: () => void;
}

/** The range spans every photo of the pose until it is changed. One end that passes the other moves it too. */
export function useTimelapse(initialPose: Pose): Timelapse {
  const currentDate = useCurrentDate();
  const [pose, setPose] = useState(initialPose);
  const [speed, setSpeed] = useState<Speed>("medium");
  const [range, setRange] = useState<Partial<DateRange>>({});
  const posePhotos = usePosePhotos(pose);
  const firstDate = posePhotos[0]?.date ?? currentDate;
  const lastDate = posePhotos.at(-1)?.date ?? currentDate;
  // An end that follows the pose's photos must not pass the end that the user has set.
  const startDate = range.startDate ?? (range.endDate && range.endDate < firstDate ? range.endDate : firstDate);
  const endDate = range.endDate ?? (startDate > lastDate ? startDate : lastDate);

  return {
    pose,
    speed,
    startDate,
    endDate,
    photosPerSecond: PHOTOS_PER_SECOND[speed],
    photos: posePhotos.filter(({ date }) => date >= startDate && date <= endDate),
    posePhotoCount: posePhotos.length,
    setPose,
    setSpeed,
    setStartDate: date => setRange({ startDate: date, endDate: date > endDate ? date : range.endDate }),
    setEndDate: date => setRange({ startDate: date < startDate ? date : range.startDate, endDate: date }),
    resetRange: () => setRange({}),
  };
}
