export type ArchiveErrorReason = "foreign" | "damaged" | "newer" | "newerStoredData" | "oversized" | "unsafePath";

export class ArchiveError extends Error {
  override name = "ArchiveError";
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function assertWithinLimit(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new ArchiveError("oversized", `${subject} exceeds ${maxByteCount} bytes`);
}
