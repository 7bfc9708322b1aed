import { decodeItem, getVersion, type ItemFormat } from "./decodeItem";
import { parseEnvelope, recoverListEnvelope } from "./envelope";

export interface DecodedRecord<Item> {
  status: "decoded" | "newer" | "unreadable";
  /** An unreadable list still has its valid items. */
  items: Item[];
}

export function decodeValueRecord<Value>(format: ItemFormat<Value>, text: string): DecodedRecord<Value> {
  const envelope = parseEnvelope(text);
  if (envelope === undefined) return { status: "unreadable", items: [] };
  const result = decodeItem(format, envelope.version, envelope.value);
  return { status: result.status, items: result.status === "decoded" ? [result.item] : [] };
}

function decodeValidItems<Item>(format: ItemFormat<Item>, version: number, storedItems: unknown[]): Item[] {
  return storedItems
    .map(storedItem => decodeItem(format, version, storedItem))
    .filter(result => result.status === "decoded")
    .map(result => result.item);
}

export function decodeListRecord<Item>(format: ItemFormat<Item>, text: string): DecodedRecord<Item> {
  const intactEnvelope = parseEnvelope(text);
  const envelope = intactEnvelope ?? recoverListEnvelope(text);
  if (envelope !== undefined && envelope.version > getVersion(format)) return { status: "newer", items: [] };
  if (!Array.isArray(envelope?.value)) return { status: "unreadable", items: [] };
  const items = decodeValidItems(format, envelope.version, envelope.value);
  const isComplete = intactEnvelope !== undefined && items.length === envelope.value.length;
  return { status: isComplete ? "decoded" : "unreadable", items };
}
