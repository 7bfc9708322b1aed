import { resolvePortion } from "../../amounts/resolvePortion";
import { type FoodAmount, isMeasuredAmount } from "../../amounts/units";
import { hasCategory, isComposite, isProtein, isSide, suitsOnlyFirst } from "../names";
import type { Course, FoodPhrase } from "../types";
import { INGREDIENT_CLASSES } from "../words/foodNouns";
import { hasTrailingAmount, isWeighed } from "./phrase";

const MIN_SERVING_COUNT = 0.25;
const MIN_SHARED_SERVING_COUNT = 0.6;

/** True when the weight that follows `addition` is that of `main`: "pasta with pesto 300 g", but not "30 g". */
function isMainFoodWeight(main: FoodPhrase, addition: FoodPhrase, additionCount: number): boolean {
  if (!isWeighed(addition) || isWeighed(main) || !addition.text.startsWith(addition.head.text)) return false;
  const { grams } = resolvePortion(addition.amount, addition.head.food);
  const mainServingCount = grams / resolvePortion(null, main.head.food).grams;
  const additionServingCount = grams / resolvePortion(null, addition.head.food).grams;
  if (isComposite(main.head) || main.head.category === "sweet") return mainServingCount >= MIN_SERVING_COUNT;
  if (isProtein(addition.head)) return false;
  // The last of several additions is rarely the only one that was weighed.
  if ((additionCount > 1 || INGREDIENT_CLASSES.has(addition.head.text)) && mainServingCount >= MIN_SHARED_SERVING_COUNT)
    return true;
  return additionServingCount > Math.max(mainServingCount, 1 / mainServingCount);
}

/** The end of "bar with nuts, 35 g", "wrap with ham 320 cal" and "pie with cream, shared" is about the whole dish. */
function moveTrailingFields({ main: typedMain, additions }: Course): Course {
  const last = additions.at(-1);
  const others = additions.slice(0, -1);
  const main = last?.text.endsWith("shared") ? { ...typedMain, share: last.share } : typedMain;
  const isComplete = "kcal" in main.statedNutrients || others.some(({ amount }) => amount !== null);
  if (!last || isComplete || isSide(last.head)) return { main, additions };

  const movesAmount = isMainFoodWeight(main, last, additions.length);
  const amount = movesAmount ? last.amount : main.amount;
  if ("kcal" in last.statedNutrients && (movesAmount || (last.amount === null && isComposite(main.head)))) {
    const { statedNutrients, nutrientBasis } = last;
    return { main: { ...main, amount, statedNutrients, nutrientBasis }, additions: [] };
  }
  return {
    main: { ...main, amount, isTotalAmount: main.isTotalAmount || movesAmount },
    additions: [...others, movesAmount ? { ...last, amount: null } : last],
  };
}

/** The amount of "coffee with milk x3" and "toast with jam 2 slices" suits only the main food. */
function moveTrailingCount(course: Course): Course {
  const { main, additions } = course;
  const last = additions.at(-1);
  if (!last?.amount || main.amount !== null || !hasTrailingAmount(last)) return course;
  const isUncounted = last.amount.unit === null && hasCategory(last.head, ["dairy", "fat", "condiment"]);
  if (!isUncounted && !suitsOnlyFirst(last.amount, main.head, last.head)) return course;
  return { main: { ...main, amount: last.amount }, additions: [...additions.slice(0, -1), { ...last, amount: null }] };
}

/** Multiplies the addition of "2 coffees with 2 sugars each" by the count of the main food. */
function multiplyAdditions({ main, additions }: Course): Course {
  const itemCount = main.amount && !isMeasuredAmount(main.amount) ? main.amount.quantity : 1;
  const multiply = (amount: FoodAmount): FoodAmount => ({ ...amount, quantity: amount.quantity * itemCount });
  return {
    main,
    additions: additions.map(phrase =>
      phrase.amount && phrase.isEach ? { ...phrase, amount: multiply(phrase.amount) } : phrase,
    ),
  };
}

/** Gives each number in `course` to the food that it is about. */
export function assignCourseAmounts(course: Course): Course {
  return multiplyAdditions(moveTrailingFields(moveTrailingCount(course)));
}
