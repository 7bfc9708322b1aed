import { resolvePortion } from "../../amounts/resolvePortion";
import { type FoodAmount, isMeasuredAmount } from "../../amounts/units";
import { findWholeGrams } from "../../amounts/wholeFoods";
import {
  findName,
  getHeadNoun,
  hasCategory,
  isBaseOf,
  isComposite,
  isDish,
  isProtein,
  isSide,
  suitsOnlyFirst,
} from "../names";
import type { Course, FoodPhrase, ParseContext, Phrase } from "../types";
import { PLAIN_DISHES } from "../words/dishParts";
import { INGREDIENT_CLASSES } from "../words/foodNouns";
import { applyAdditionWeight } from "./applyAdditionWeight";
import { groupCourses } from "./groupCourses";
import { hasModifier, hasTrailingAmount, isArticle, isWeighed } from "./phrase";
import { removeIncludedAdditions } from "./removeIncludedAdditions";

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

/** True when the dish only introduces its ingredients: "an omelette with 3 eggs", "a smoothie of banana and milk". */
function isHeading({ main: { head: dish }, additions }: Course): boolean {
  const plainDish = PLAIN_DISHES.find(({ names }) => names.has(dish.text));
  const measuredAdditions = additions.filter(phrase => phrase.amount !== null && !hasModifier(phrase, /^extra$/));
  const hasMeasuredBase = measuredAdditions.some(({ head, amount }) => isBaseOf(dish, head) && !isArticle(amount));
  if (plainDish) return hasMeasuredBase || (plainDish.base === null && additions.length > 1);

  // The tortillas of "3 tacos with 6 tortillas" do not replace the dish, because they lack its filling.
  const hasUnlistedFilling =
    dish.text.includes(" ") || (dish.category === "sandwich" && additions.every(({ head }) => isBaseOf(dish, head)));
  const hasMeasuredContents = measuredAdditions.filter(({ link }) => link === "contents").length > 1;
  return (
    (hasMeasuredBase && !hasUnlistedFilling) ||
    (hasMeasuredContents && isComposite(dish) && dish.category !== "sandwich")
  );
}

/** Replaces the dish of "a sandwich with ham" by its bread. Returns null when the whole dish counts. */
function reduceToBase({ main, additions }: Course, context: ParseContext): Phrase | null {
  const base = PLAIN_DISHES.find(({ names }) => names.has(main.head.text))?.base;
  const isFilling = ({ head, text }: FoodPhrase): boolean =>
    head.category !== "grain" && !isSide(head) && (!isDish(head) || main.text.includes(text));
  // The amount of "half a baguette with brie" is that of the loaf, not of a sandwich.
  const isPartOfLoaf = main.amount !== null && findWholeGrams(main.amount, main.head.food) !== undefined;
  const lacksVegetables =
    main.head.category === "salad" && additions.every(({ head }) => head.category !== "vegetable");
  if (!base || isPartOfLoaf || lacksVegetables || !additions.some(isFilling)) return null;
  const impliedGrams = base.grams * (main.amount?.quantity ?? 1);
  const includedNames = additions.flatMap(({ head }) => (isBaseOf(main.head, head) ? head.text : []));
  return { ...main, head: findName(context, base.catalogName), amount: null, impliedGrams, includedNames };
}

/** A "salad with chicken" that lists nothing else is a dressed entree, and is not chicken salad. */
function findEntreeSalad({ main, additions: [addition, ...others] }: Course, context: ParseContext): Phrase | null {
  if (main.head.category !== "salad" || !addition || addition.amount !== null || others.length > 0) return null;
  const head = findName(context, `grilled ${getHeadNoun(addition.head.text)} ${main.head.text}`);
  return head && { ...main, head };
}

function resolveCourse(typedCourse: Course, context: ParseContext): Phrase[] {
  const isOwnFood = typedCourse.main.head.category === null;
  if (isOwnFood || typedCourse.additions.length === 0) return [typedCourse.main, ...typedCourse.additions];

  const course = multiplyAdditions(moveTrailingFields(moveTrailingCount(typedCourse)));
  const applyAdditionWeights = (additions: Phrase[]): Phrase[] =>
    additions.map(phrase => applyAdditionWeight(course.main, phrase));
  const isMeasured = isWeighed(course.main) || "kcal" in course.main.statedNutrients;
  if (!isMeasured && isHeading(course)) return applyAdditionWeights(course.additions);

  const salad = isMeasured ? null : findEntreeSalad(course, context);
  if (salad) return [salad];
  const base = isMeasured ? null : reduceToBase(course, context);
  if (base)
    return [
      base,
      ...applyAdditionWeights(course.additions.filter(({ head }) => !base.includedNames.includes(head.text))),
    ];

  const { main, additions } = removeIncludedAdditions(course, context);
  return [main, ...applyAdditionWeights(additions)];
}

/** Decides for each food after "with", "on" or "in" whether it is part of the food before it or an addition to it. */
export function combineAdditions(phrases: Phrase[], context: ParseContext): Phrase[] {
  return groupCourses(phrases).flatMap(group => ("main" in group ? resolveCourse(group, context) : group));
}
