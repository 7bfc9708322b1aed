import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import type { CalendarDate } from "../lib/calendarDate";
import type { Images, JpegImage, JpegOptions, PickedImage } from "../services/files";

/** EXIF holds the local time of capture as `YYYY:MM:DD HH:mm:ss`. */
function readCaptureDate({ exif }: ImagePickerAsset): CalendarDate | null {
  const date = String(exif?.DateTimeOriginal).slice(0, 10).replaceAll(":", "-");
  return calendarDateSchema.safeParse(date).data ?? null;
}

async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", exif: true });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, captureDate: readCaptureDate(asset) } : null;
}

async function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<JpegImage> {
  const { maxSidePx, quality, includeBase64 = false } = options;
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let downscaled: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSidePx) {
      context.resize(original.width > original.height ? { width: maxSidePx } : { height: maxSidePx });
      downscaled = await context.renderAsync();
    }
    const image = downscaled ?? original;
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: includeBase64 });
  } finally {
    // A decoded camera image holds about 50 MB of native memory until it is released.
    downscaled?.release();
    original?.release();
    context.release();
  }
}

export const expoImages: Images = { pickImage, encodeJpeg };
