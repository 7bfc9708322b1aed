import { BufferTarget, canEncodeVideo, CanvasSource, Mp4OutputFormat, Output, Quality } from "mediabunny";

import { type AlignedImageSource, calculatePlacement } from "../../lib/photoAlignment";
import type { EncodingJob, EncodingResult } from "../../services/video";

/** Hardware encoders need sides that are divisible by 16. */
const VIDEO_SIZE = { width: 720, height: 960 };
/** Each frame is a different photo, so it needs about as much data as a JPEG. */
const BITS_PER_FRAME = 480_000;
const CHUNK_BYTE_COUNT = 48 * 1024;

async function drawFrame(context: CanvasRenderingContext2D, frame: AlignedImageSource): Promise<void> {
  const bitmap = await createImageBitmap(await (await fetch(frame.uri)).blob());
  const placement = calculatePlacement(frame.alignment, frame.aspectRatio, VIDEO_SIZE.width);
  context.resetTransform();
  context.fillRect(0, 0, VIDEO_SIZE.width, VIDEO_SIZE.height);
  context.translate(VIDEO_SIZE.width / 2 + placement.translateX, VIDEO_SIZE.height / 2 + placement.translateY);
  context.rotate(placement.rotationRad);
  context.scale(placement.scale, placement.scale);
  context.drawImage(bitmap, -placement.width / 2, -placement.height / 2, placement.width, placement.height);
  bitmap.close();
}

async function writeChunks(bytes: Uint8Array, { writeChunk }: EncodingJob, signal: AbortSignal): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    signal.throwIfAborted();
    await writeChunk(btoa(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT))));
  }
}

/** Draws the frames of `job` on `canvas`, one decoded photo at a time, and encodes them with WebCodecs. */
export async function encodeVideo(
  canvas: HTMLCanvasElement,
  job: EncodingJob,
  signal: AbortSignal,
): Promise<EncodingResult> {
  const { frameCount, framesPerSecond, readFrame } = job;
  const quality = new Quality({ bitrate: BITS_PER_FRAME * framesPerSecond });
  // On iOS, the capability check can reject instead of resolving to false.
  if (!(await canEncodeVideo("avc", { ...VIDEO_SIZE, quality }).catch(() => false))) return "unsupported";

  const context = Object.assign(canvas, VIDEO_SIZE).getContext("2d");
  if (context === null) throw new Error("canvas has no 2d context");
  context.imageSmoothingQuality = "high";
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target });
  const source = new CanvasSource(canvas, { codec: "avc", quality });
  output.addVideoTrack(source, { frameRate: framesPerSecond });
  try {
    await output.start();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      signal.throwIfAborted();
      await drawFrame(context, await readFrame(frameIndex));
      await source.add(frameIndex / framesPerSecond, 1 / framesPerSecond);
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  if (target.buffer === null) throw new Error("target.buffer is null after finalize");
  await writeChunks(new Uint8Array(target.buffer), job, signal);
  return "completed";
}
