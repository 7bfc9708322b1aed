"use dom";

import type { DOMProps } from "expo/dom";
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef } from "react";

import type { VideoEncoderProps } from "../../services/video";
import { encodeVideo } from "./encodeVideo";

/** An Expo DOM component: it runs in a web view, and its function props are asynchronous calls into the app. */
export default function EncoderCanvas({ onFinish, ...job }: VideoEncoderProps & { dom: DOMProps }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const runJob = useEffectEvent(async (signal: AbortSignal) => {
    if (canvasRef.current === null) return;
    const result = await encodeVideo(canvasRef.current, job, signal).catch(() => "failed" as const);
    if (!signal.aborted) onFinish(result);
  });

  useEffect(() => {
    const abortController = new AbortController();
    void runJob(abortController.signal);
    return () => abortController.abort();
  }, []);

  return <canvas ref={canvasRef} style={canvasStyle} />;
}

const canvasStyle: CSSProperties = { position: "absolute", inset: 0, width: "100%", height: "100%" };
