import { isBonelessCut } from "../../amounts/findPieceGrams";
import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { calculateKcal } from "../calculateKcal";
import { hasCategory, isDish, isDrink, isPlural, isProtein } from "../names";
import type { NameToken } from "../types";
import { isBiteSized, isLiquid, isUncounted } from "./foodForms";

type Condition = (name: NameToken, amount: FoodAmount) => boolean;

/** Replaces a unit in `from` by `to` when the quantity is in `range` and every condition holds. Null is a count. */
interface UnitCorrection {
  from: (Unit | null)[];
  to: Unit | null;
  range: [min: number, max: number];
  conditions: Condition[];
}

const MAX_PLAUSIBLE_FOOD_GRAMS = 1_500;
const MAX_PLAUSIBLE_DRINK_GRAMS = 4_000;
const MAX_PLAUSIBLE_KCAL = 2_500;
const MAX_SMALL_SERVING_GRAMS = 60;
const MIN_LARGE_UNIT_GRAMS = 125;

export function exceedsPlausibleAmount(name: NameToken, amount: FoodAmount): boolean {
  const { grams } = resolvePortion(amount, name.food);
  const maxGrams = isDrink(name) || name.category === "dairy" ? MAX_PLAUSIBLE_DRINK_GRAMS : MAX_PLAUSIBLE_FOOD_GRAMS;
  return grams > maxGrams || calculateKcal(name.food, grams) > MAX_PLAUSIBLE_KCAL;
}

/** A plural or a size shows that the number is a count: "6 steaks", "8 small coffee". */
const isBareNumber: Condition = ({ text }, { size }) => !isPlural(text) && size === undefined;
const isSoldByWeight: Condition = name =>
  !isLiquid(name) && (isUncounted(name) || (isProtein(name) && name.food.portions.some(isBonelessCut)));
const isNonAlcoholic: Condition = ({ category }) => category !== "alcohol";
const isMainFood: Condition = name => isDish(name) || isProtein(name);
const isEatenWhole: Condition = name => hasCategory(name, ["fruit", "bread", "sandwich"]);
const isFraction: Condition = (_, { quantity }) => !Number.isInteger(quantity);
const hasSmallServing: Condition = ({ food }) => resolvePortion(null, food).grams < MAX_SMALL_SERVING_GRAMS;
const hasLargeServing: Condition = (name, amount) => !hasSmallServing(name, amount);
const countsLargeUnits: Condition = ({ food }, amount) =>
  resolvePortion(amount, food).grams >= amount.quantity * MIN_LARGE_UNIT_GRAMS;

/** The first matching row applies. */
const UNIT_CORRECTIONS: UnitCorrection[] = [
  // An omitted unit: "8 milk", "12 beer" (but not "8 Bud Light"), "6 steak", "15 butter", "3 pizza", "150 rice".
  { from: [null], to: "fl oz", range: [8, 44], conditions: [isBareNumber, isLiquid, isNonAlcoholic] },
  { from: [null], to: "fl oz", range: [12, 44], conditions: [isBareNumber, isLiquid] },
  { from: [null], to: "oz", range: [4, 16], conditions: [isBareNumber, isSoldByWeight, countsLargeUnits] },
  { from: [null], to: "g", range: [10, Infinity], conditions: [isBareNumber, isUncounted, hasSmallServing] },
  { from: [null], to: "slice", range: [2, 19], conditions: [isBareNumber, exceedsPlausibleAmount] },
  { from: [null], to: "g", range: [20, Infinity], conditions: [isBareNumber, exceedsPlausibleAmount] },
  // A plural is a count up to "50 wings".
  { from: [null], to: "g", range: [51, Infinity], conditions: [exceedsPlausibleAmount] },
  // Too large a unit: "20 cup smoothie", "10 cup almonds", "8 lb steak", "200 kg rice", "330 l cola".
  { from: ["cup"], to: "fl oz", range: [8, 44], conditions: [isLiquid, exceedsPlausibleAmount] },
  { from: ["cup"], to: null, range: [6, 50], conditions: [isBiteSized, exceedsPlausibleAmount] },
  { from: ["lb"], to: "oz", range: [4, 16], conditions: [exceedsPlausibleAmount] },
  { from: ["kg", "lb", "oz", "cup"], to: "g", range: [20, Infinity], conditions: [exceedsPlausibleAmount] },
  { from: ["l", "cl", "fl oz"], to: "ml", range: [20, Infinity], conditions: [exceedsPlausibleAmount] },
  // Too small a unit: "0.2 g rice", "1.5 ml water", "1 g banana", "6 g steak".
  { from: ["g"], to: "kg", range: [0, 2], conditions: [isFraction, hasLargeServing] },
  { from: ["ml"], to: "l", range: [0, 2], conditions: [isFraction, hasLargeServing] },
  { from: ["g"], to: null, range: [1, 2], conditions: [isEatenWhole, hasLargeServing] },
  { from: ["g"], to: "oz", range: [2, 8], conditions: [isMainFood, hasLargeServing] },
];

/** Returns `amount` in the unit that was probably meant, or null when it is plausible or no other unit is. */
export function correctAmount(name: NameToken, amount: FoodAmount): FoodAmount | null {
  const { quantity, unit, isApproximate } = amount;
  // Approximate grams are calculated, such as a share of a mixture, and were not typed.
  if (isApproximate && unit === "g") return null;
  const correction = UNIT_CORRECTIONS.find(
    ({ from, range: [min, max], conditions }) =>
      from.includes(unit) && quantity >= min && quantity <= max && conditions.every(holds => holds(name, amount)),
  );
  const correctedAmount = correction && { ...amount, unit: correction.to };
  return correctedAmount && !exceedsPlausibleAmount(name, correctedAmount) ? correctedAmount : null;
}
