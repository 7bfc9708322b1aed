import { parseDecimalInput } from "../numbers";

/** A formatted number and its unit, apart, as the props of `Figure` and `NumberTile`. */
export interface AmountFigure {
  /** The stone of "10 st 3 lb". */
  leading?: { value: string; unit: string };
  value: string;
  unit: string;
}

/** The text of an amount's input fields. Only stone and feet have a `minor` part: pounds and inches. */
export interface AmountInput {
  major: string;
  minor?: string;
}

/** Returns everything before the last unit, such as "75.3" or "10 st 3". */
export function formatFigureValue({ leading, value }: AmountFigure): string {
  return leading ? `${leading.value} ${leading.unit} ${value}` : value;
}

export function formatFigure(figure: AmountFigure): string {
  return `${formatFigureValue(figure)} ${figure.unit}`;
}

/** Returns the total in minor units. `major` must be whole and `minor` under `minorPerMajor`, else it returns null. */
export function parseCompoundInput({ major, minor }: AmountInput, minorPerMajor: number): number | null {
  const majorCount = parseDecimalInput(major);
  const minorCount = parseDecimalInput(minor?.trim() || "0");
  if (majorCount === null || minorCount === null) return null;
  return Number.isInteger(majorCount) && minorCount < minorPerMajor ? majorCount * minorPerMajor + minorCount : null;
}
