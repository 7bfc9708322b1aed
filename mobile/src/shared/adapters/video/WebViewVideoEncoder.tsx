import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

import type { VideoEncoderProps } from "../../services/video";
import EncoderCanvas from "./EncoderCanvas";

/** Hermes has no video encoder, so the job runs in the system's web view. */
export function WebViewVideoEncoder(props: VideoEncoderProps): ReactNode {
  // The phone's auto-lock would send the app to the background, which stops the job.
  useKeepAwake("video-encoder", { suppressDeactivateWarnings: true });

  // By default, Expo reloads a terminated web view, which would append a second video to the same file.
  function handleTermination(): void {
    props.onFinish("failed");
  }
  return (
    <EncoderCanvas
      {...props}
      dom={{
        scrollEnabled: false,
        onContentProcessDidTerminate: handleTermination,
        onRenderProcessGone: handleTermination,
      }}
    />
  );
}
