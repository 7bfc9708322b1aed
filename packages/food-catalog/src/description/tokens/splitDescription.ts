import { splitAmountWords } from "../../amounts/findAmounts";
import { applyRewriteRules } from "../rewriting/applyRewriteRules";
import { standardizeWording } from "../rewriting/standardWordings";
import { replaceEmoji } from "./replaceEmoji";

/** Reduces punctuation to the five marks that have a role. A decimal mark, fraction bar or range dash is kept. */
function normalizePunctuation(text: string): string {
  return text
    .replace(/[\n;!?]|\.(?!\d)/g, "\n.\n")
    .replace(/([a-z])[.,/](?=\d)/g, "$1\n,\n")
    .replace(/[,/](?!\d)|[|•]/g, "\n,\n")
    .replace(/[:=—]|(\D) ?[-–] /g, "$1\n:\n")
    .replace(/[([]/g, "\n(\n")
    .replace(/[)\]]/g, "\n)\n");
}

/** Returns the lowercase words and punctuation marks of `description`, after the rewrite rules. */
export function splitDescription(description: string): string[] {
  let text = description
    .replace(/([\d¼-¾] ?)T\b(?![ -]?[Bb]one)/g, "$1tbsp")
    .toLowerCase()
    .normalize("NFD")
    .replace(/([a-z])[\u0300-\u036f]+/g, "$1")
    .normalize("NFC")
    .replace(/(\d) ?["”]/g, "$1 inch ")
    .replace(/['‘’"“”®™]|\u200d|\ufe0f/g, "")
    .replace(/([a-z\d])-(?=[a-z])/g, "$1 ")
    .replace(/(?:[^\S\n]|[_#*<>{}\\^`])+/g, " ");
  text = replaceEmoji(standardizeWording(text)).replace(/ +/g, " ").trim();
  return normalizePunctuation(applyRewriteRules(text))
    .split("\n")
    .flatMap(part => (/^[.,:()]$/.test(part) ? [part] : splitAmountWords(part)));
}
