/** A request got no reply: the phone is offline, or the request timed out. */
export class ConnectionError extends Error {
  override name = "ConnectionError";
}

/** A callable function replied with an error. */
export class CloudFunctionError extends Error {
  override name = "CloudFunctionError";
  /** The canonical status, such as "RESOURCE_EXHAUSTED". */
  readonly status: string;
  /** `details.reason` is one of the reasons that the function's contract declares. */
  readonly details: Record<string, unknown>;

  constructor(functionName: string, status: string, details: Record<string, unknown> = {}) {
    super(`${functionName} failed with status ${status}`);
    this.status = status;
    this.details = details;
  }
}
