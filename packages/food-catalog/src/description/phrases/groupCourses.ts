import {
  findIngredients,
  hasCategory,
  isDish,
  isDrink,
  isFlavor,
  isKindOf,
  isMeatless,
  isNamedAfter,
  isProtein,
} from "../names";
import type { Course, FoodPhrase, Link, NameToken, Phrase } from "../types";
import { FILLABLE_FOODS, SWEETENERS } from "../words/foodNouns";
import { isUsualAddition } from "./applyAdditionWeight";
import { createPhrase, hasHead, hasLeadingAmount, isListedUnder, isWeighed } from "./phrase";

const MAX_ADDITION_COUNT = 15;

function startsList(link: Link): boolean {
  return link === "with" || link === "contents";
}

/** The fillings in a name that the catalog lacks become additions: "brie bagel", "bacon gnocchi". */
function createCourse(main: FoodPhrase): Course {
  const dish = main.head;
  // The foods after "rice with beans" or "burrito bowl" continue its list.
  const listLink = dish.text.includes(" with ") || /burrito bowl$/i.test(dish.food.name) ? "with" : undefined;
  const isFlavoredPacket = main.amount?.unit === "bag" && dish.category === "cereal";
  const includesFillings = isFlavoredPacket || (isWeighed(main) && !hasCategory(dish, ["grain", "salad"]));
  const lacksMeat = dish.category === "mainDish" && !dish.text.includes(" ") && isMeatless(dish);
  const isFilling = (name: NameToken): boolean =>
    isKindOf(dish, FILLABLE_FOODS)
      ? !isFlavor(name) || dish.category !== "bread"
      : lacksMeat && isProtein(name) && !isFlavor(name);
  const fillings = includesFillings ? [] : main.modifiers.filter(token => token.type === "name").filter(isFilling);
  return {
    main: { ...main, modifiers: main.modifiers.filter(modifier => !fillings.some(name => name === modifier)) },
    additions: fillings.map(head => ({ ...createPhrase("with"), text: head.text, head })),
    listLink,
  };
}

/** True for a food that ends a list of additions: "with ham, cheese and a coffee". */
function isMainFood(phrase: FoodPhrase): boolean {
  const { head } = phrase;
  if (/(broth|stock)$/.test(head.text)) return false;
  return isDish(head) || isDrink(head) || (hasLeadingAmount(phrase) && isKindOf(head, FILLABLE_FOODS));
}

function continuesCourse({ main, additions, listLink }: Course, phrase: FoodPhrase): boolean {
  const { link, head, amount } = phrase;
  if (additions.length >= MAX_ADDITION_COUNT) return false;
  // "200 g of cola and a treat of 10 g chocolate" are two courses.
  if (link === "contents" && isWeighed(main) && isWeighed(phrase)) return false;
  if (startsList(link)) return true;
  // A closing parenthesis ends the list: "a sandwich (ham, cheese), apple".
  if (additions.some(addition => isListedUnder(phrase, addition)) && listLink === "contents") return false;
  // The burger of "burger salad - lettuce, burger" is no second dish, nor is the juice in a measured smoothie.
  const isPart = (): boolean =>
    isNamedAfter(main.head, head) || (isWeighed(main) && isDrink(main.head) && isDrink(head));
  if (listLink && isListedUnder(main, phrase) && amount === null && isPart()) return true;
  if (!["adjacent", "and", "comma"].includes(link)) return false;
  const isIngredient = (): boolean => amount === null && isDish(head) && findIngredients(main.head, head).length > 0;
  if (listLink && (!isMainFood(phrase) || isIngredient())) return true;

  // "Tea, milk", "vodka and coke" and "pizza pepperoni" need no "with".
  if (main.head.category === "hotDrink" && isKindOf(head, SWEETENERS)) return true;
  if (amount !== null || !isUsualAddition(main.head, head)) return false;
  return link !== "comma" || hasCategory(main.head, ["hotDrink", "cereal", "bread"]);
}

/** Groups each known food with the foods that are listed as being in it, on it or with it. */
export function groupCourses(phrases: Phrase[]): (Course | Phrase)[] {
  const groups: (Course | Phrase)[] = [];
  let course: Course | null = null;
  for (const phrase of phrases) {
    if (!hasHead(phrase)) {
      groups.push(phrase);
      if (course && phrase.link === "with") course.listLink = "with";
      if (!startsList(phrase.link) && course?.additions.length === 0) course = null;
    } else if (course && continuesCourse(course, phrase)) {
      if (startsList(phrase.link)) course.listLink = phrase.link;
      course.additions.push({ ...phrase, link: course.listLink ?? phrase.link });
    } else {
      course = createCourse(phrase);
      groups.push(course);
    }
  }
  return groups;
}
