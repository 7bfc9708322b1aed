import { findWholeGrams } from "../../amounts/wholeFoods";
import { findName, getHeadNoun, isBaseOf, isComposite, isDish, isSide } from "../names";
import type { Course, FoodPhrase, ParseContext, Phrase } from "../types";
import { PLAIN_DISHES } from "../words/dishParts";
import { applyAdditionWeight } from "./applyAdditionWeight";
import { assignCourseAmounts } from "./assignCourseAmounts";
import { groupCourses } from "./groupCourses";
import { hasModifier, isArticle, isWeighed } from "./phrase";
import { removeIncludedAdditions } from "./removeIncludedAdditions";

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
function reduceToBase({ main, additions }: Course, context: ParseContext): Course | null {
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
  const fillings = additions.filter(({ head }) => !isBaseOf(main.head, head));
  const head = findName(context, base.catalogName);
  return head && { main: { ...main, head, amount: null, impliedGrams, includedNames }, additions: fillings };
}

/** A "salad with chicken" that lists nothing else is a dressed entree, and is not chicken salad. */
function findEntreeSalad({ main, additions: [addition, ...others] }: Course, context: ParseContext): Course | null {
  if (main.head.category !== "salad" || !addition || addition.amount !== null || others.length > 0) return null;
  const head = findName(context, `grilled ${getHeadNoun(addition.head.text)} ${main.head.text}`);
  return head && { main: { ...main, head }, additions: [] };
}

function resolveCourse(typedCourse: Course, context: ParseContext): Phrase[] {
  const isOwnFood = typedCourse.main.head.category === null;
  if (isOwnFood || typedCourse.additions.length === 0) return [typedCourse.main, ...typedCourse.additions];

  const course = assignCourseAmounts(typedCourse);
  const applyAdditionWeights = (additions: Phrase[]): Phrase[] =>
    additions.map(phrase => applyAdditionWeight(course.main, phrase));
  const isMeasured = isWeighed(course.main) || "kcal" in course.main.statedNutrients;
  if (!isMeasured && isHeading(course)) return applyAdditionWeights(course.additions);

  const plainCourse = isMeasured ? null : (findEntreeSalad(course, context) ?? reduceToBase(course, context));
  const { main, additions } = plainCourse ?? removeIncludedAdditions(course, context);
  return [main, ...applyAdditionWeights(additions)];
}

/** Decides for each food after "with", "on" or "in" whether it is part of the food before it or an addition to it. */
export function combineAdditions(phrases: Phrase[], context: ParseContext): Phrase[] {
  return groupCourses(phrases).flatMap(group => ("main" in group ? resolveCourse(group, context) : group));
}
