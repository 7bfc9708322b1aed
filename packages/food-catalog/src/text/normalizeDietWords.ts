export const DIET_TERM = "diet";

const PHRASES_BY_TERM = Object.entries({
  [DIET_TERM]: /\b(sugar[ -]?free|sugarless|zero[ -](sugar|calories?|cal)|zero(?! ?(%|percent|fat|alcohol)))\b/gi,
  nonalcoholic: /\b(non[ -]?alcoholic|alcohol[ -](free|removed)|de-?alcoholi[sz]ed|(no|zero) alcohol)\b/gi,
  // The makers in this pattern sell only substitutes for meat or cheese.
  vegan:
    /\b(vegan|plant[ -]based|(meat|dairy)[ -]free|non[ -]?dairy|quorn|gardein|tofurky|lightlife|linda mcc?artney['’]?s?|daiya|violife)\b/gi,
});

/** Gives each diet one leading term: "coke zero" becomes "diet coke", and "plant-based cheese" becomes "vegan cheese". */
export function normalizeDietWords(name: string): string {
  return PHRASES_BY_TERM.reduce((text, [term, phrase]) => {
    const otherWords = text.replace(phrase, "");
    return otherWords === text || otherWords.trim() === "" ? text : `${term} ${otherWords}`;
  }, name);
}
