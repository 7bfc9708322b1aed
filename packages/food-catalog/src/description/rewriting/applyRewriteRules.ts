import { AMOUNT_RULES, SIZE_RULES } from "./amountRules";
import { DATABASE_NAME_RULES } from "./databaseNameRules";
import { NEGATION_RULES, SHARE_RULES } from "./eatenRules";
import { IMPLIED_NOUN_RULES, NAME_RULES, PREPARATION_RULES } from "./nameRules";
import { CALORIE_RULES, INGREDIENT_COUNT_RULES, OTHER_NUMBER_RULES } from "./numberRules";
import { compileRule, type RewriteRule } from "./rewriteRule";

const RULES = [
  IMPLIED_NOUN_RULES,
  NAME_RULES,
  DATABASE_NAME_RULES,
  CALORIE_RULES,
  OTHER_NUMBER_RULES,
  INGREDIENT_COUNT_RULES,
  SHARE_RULES,
  NEGATION_RULES,
  AMOUNT_RULES,
  SIZE_RULES,
  PREPARATION_RULES,
].flat();

let compiledRules: RewriteRule[] | undefined;

/** Rewrites the constructions that span several words into ones that the tokenizer reads word by word. */
export function applyRewriteRules(lowercaseText: string): string {
  compiledRules ??= RULES.map(compileRule);
  return compiledRules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), lowercaseText);
}
