export const DIET_TERM = "diet";

const DIET_PHRASE = /\b(sugar[ -]?free|sugarless|zero[ -](sugar|calories?|cal)|zero(?! ?(%|percent|fat|alcohol)))\b/i;

/** Gives a sugar-free food one name: "coke zero" and "sugar-free coke" become "diet coke". */
export function normalizeDietWords(name: string): string {
  return DIET_PHRASE.test(name) ? `${DIET_TERM} ${name.replace(DIET_PHRASE, "")}` : name;
}
