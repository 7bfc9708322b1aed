import { getNameKey } from "../../src/text/tokenize";
import { formatDetail } from "./createDisplayName";
import { MINOR_SEGMENT, type NamedSegments } from "./segments";

interface SelectedDetail {
  detail: string;
  /** True when an earlier food has the same name and major qualifiers. */
  isNearDuplicate: boolean;
}

const UNCOOKED_SEGMENT = /\b(raw|dry|uncooked|unprepared|unbaked)\b/i;

/** Puts the uncooked state first, where a truncated line still shows it. */
function markUncooked(qualifiers: string[]): string[] {
  const state = qualifiers.find(segment => UNCOOKED_SEGMENT.test(segment)) ?? "uncooked";
  return [state, ...qualifiers.filter(segment => segment !== state)];
}

/** Creates a function that gives each food the shortest detail that no earlier food of the same name has. */
export function createDetailSelector(): (food: NamedSegments, isUncooked: boolean) => SelectedDetail {
  const usedKeys = new Set<string>();

  return ({ name, qualifiers: sourceQualifiers }, isUncooked) => {
    const getKey = (segments: string[]): string => `${getNameKey(name)}|${getNameKey(segments.join(" "))}`;
    const qualifiers = isUncooked ? markUncooked(sourceQualifiers) : sourceQualifiers;
    const isBoiled = qualifiers.includes("boiled");
    const minorQualifiers = qualifiers
      .slice(isUncooked ? 1 : 0)
      .filter(segment => MINOR_SEGMENT.test(segment) || (isBoiled && segment === "unsalted"));

    for (let addedCount = 0; ; addedCount++) {
      const hiddenQualifiers = minorQualifiers.slice(addedCount);
      const segments = qualifiers.filter(segment => !hiddenQualifiers.includes(segment));
      if (addedCount > minorQualifiers.length) segments.push(`variant ${addedCount - minorQualifiers.length + 1}`);
      if (usedKeys.has(getKey(segments))) continue;
      usedKeys.add(getKey(segments));
      return { detail: formatDetail(segments), isNearDuplicate: addedCount > 0 };
    }
  };
}
