import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";

import type { VideoEncoderProps } from "../../services/video";
import EncoderCanvas from "./EncoderCanvas";

const IDLE_TIMEOUT_MS = 20_000;

/** Hermes has no video encoder, so the job runs in the system's web view. */
export function WebViewVideoEncoder(props: VideoEncoderProps): ReactNode {
  // The phone's auto-lock would send the app to the background, which stops the job.
  useKeepAwake("video-encoder", { suppressDeactivateWarnings: true });

  // The job times out after a whole interval in which the web view requested no frame and wrote no chunk.
  const hasProgressedRef = useRef(false);
  const checkProgress = useEffectEvent(() => {
    if (!hasProgressedRef.current) props.onFinish("timedOut");
    hasProgressedRef.current = false;
  });
  useEffect(() => {
    const intervalId = setInterval(() => checkProgress(), IDLE_TIMEOUT_MS);
    return () => clearInterval(intervalId);
  }, []);

  function recordProgress(): void {
    hasProgressedRef.current = true;
  }

  // By default, Expo reloads a terminated web view, which would append a second video to the same file.
  function handleTermination(): void {
    props.onFinish("failed");
  }
  return (
    <EncoderCanvas
      {...props}
      readFrame={frameIndex => props.readFrame(frameIndex).finally(recordProgress)}
      writeChunk={chunk => props.writeChunk(chunk).finally(recordProgress)}
      dom={{
        scrollEnabled: false,
        onContentProcessDidTerminate: handleTermination,
        onRenderProcessGone: handleTermination,
      }}
    />
  );
}
