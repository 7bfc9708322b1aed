import * as z from "zod";

import { parseJson } from "../lib/parseJson";
import { getCompiledSchema } from "./getCompiledSchema";

const LIST_HEADER_PATTERN = /^\{"version":(\d+),"value":\[(?=\{"(\w+)":)/;

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });
type Envelope = z.infer<typeof envelopeSchema>;

export function serializeEnvelope(version: number, value: unknown): string {
  return JSON.stringify({ version, value });
}

/** Returns undefined unless `text` is the JSON of a value with its version. */
export function parseEnvelope(text: string): Envelope | undefined {
  return getCompiledSchema(envelopeSchema).safeParse(parseJson(text)).data;
}

/**
 * Recovers the intact items of a list whose JSON is damaged; the others become undefined.
 * The schema fixes the order of the fields, so each item starts with the same field name.
 */
export function recoverListEnvelope(text: string): Envelope | undefined {
  const [header, version, firstFieldName] = LIST_HEADER_PATTERN.exec(text) ?? [];
  if (header === undefined) return undefined;
  const itemTexts = text
    .slice(header.length)
    .replace(/\}\]\}?$/, "}")
    .split(new RegExp(`,(?=\\{"${firstFieldName}":)`));
  return { version: Number(version), value: itemTexts.map(parseJson) };
}
