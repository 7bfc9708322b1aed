import type { AlignedImageSource } from "../lib/photoAlignment";

export type EncodingResult = "completed" | "unsupported" | "timedOut" | "failed";

export interface EncodingJob {
  frameCount: number;
  framesPerSecond: number;
  /** The frame's `uri` is a data URL, because the encoder runs outside the app's JavaScript runtime. */
  readFrame: (frameIndex: number) => Promise<AlignedImageSource>;
  /** Receives the MP4 file in order, as base64. */
  writeChunk: (chunk: string) => Promise<void>;
}

/** The encoder writes an H.264 MP4 and fills its parent with the current frame. Unmounting it cancels the job. */
export interface VideoEncoderProps extends EncodingJob {
  onFinish: (result: EncodingResult) => void;
}

/** The player fills its parent and loops the video. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
}
