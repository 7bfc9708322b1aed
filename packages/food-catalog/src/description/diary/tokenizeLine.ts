import { tokenizeDescription } from "../tokens/tokenizeDescription";
import type { ParseContext, Token } from "../types";
import type { DiaryLine } from "./splitDiaryLine";

/** True when the words of `maker` would be read as further foods: "(Romano's Macaroni Grill)", "(Pepsi) Diet Pepsi". */
function isMisleadingMaker(maker: string, product: string, context: ParseContext): boolean {
  return product.includes(maker) || (maker.includes(" ") && tokenizeDescription(maker, context).length > 1);
}

export function tokenizeLine(line: DiaryLine, context: ParseContext): [measure: Token[], name: Token[]] {
  const { measure, name, maker, hasNote } = line;
  const product = name.slice(`(${maker})`.length);
  if (maker !== "" && isMisleadingMaker(maker, product, context)) {
    const makerToken: Token = { type: "company", text: maker.toLowerCase() };
    return [tokenizeDescription(measure, context), [makerToken, ...tokenizeDescription(product, context)]];
  }
  if (hasNote || (maker === "" && /,| - /.test(name)))
    return [tokenizeDescription(measure, context), tokenizeDescription(name, context)];
  // A plain amount is tokenized with its name, because rewrite rules span both: "3 Egg Omelet".
  const tokens = tokenizeDescription(measure + name, context);
  return [tokens.slice(0, 1), tokens.slice(1)];
}
