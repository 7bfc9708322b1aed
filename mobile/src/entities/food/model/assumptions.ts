import { t } from "@/shared/i18n";

/** A full stop inside a number, as in "1.5 cups", ends no sentence. */
const SENTENCE_PATTERN = /\S.*?(?:[.!?](?=\s|$)|$)/gm;
/** A sentence on the source of the values can quote a food's name, such as "Milk (2% fat)" or "Egg (large)". */
const SOURCE_PATTERN = /^Nutrition /;
const AMOUNT_PATTERN =
  /[\d¼½¾]|\b(one|two|three|four|five|six|half|quarter|small|medium|large|amount|weight|sized?|portion|serving|cup|bowl|glass|slice|piece|handful|\w*spoon\w*|stated)s?\b/i;

/** Replaces the sentences of an estimate's `assumptions` that describe an amount. */
export function removeAmountAssumptions(assumptions: string): string {
  const sentences = assumptions.match(SENTENCE_PATTERN) ?? [];
  const keptSentences = sentences.filter(sentence => SOURCE_PATTERN.test(sentence) || !AMOUNT_PATTERN.test(sentence));
  return [t("food.amountSetByUser"), ...keptSentences].join(" ");
}
