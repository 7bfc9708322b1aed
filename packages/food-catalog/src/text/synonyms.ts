import { extractTerms } from "./tokenize";

interface SynonymTables {
  /** Each name of a group stands for every other one. */
  equivalentNames: string[][];
  /** A food with the key in its name is also found by each value, but not the reverse. */
  broaderNames: Record<string, string[]>;
  /** Terms that can take each other's place in the name of a dish, as in kung pao chicken and kung pao pork. */
  relatedWords: string[][];
}

interface Substitution {
  source: string[];
  replacement: string[];
}

let substitutionsByFirstTerm: Map<string, Substitution[]> | undefined;

function loadTables(): SynonymTables {
  return require("../../data/synonyms.json");
}

function loadSubstitutions(): Map<string, Substitution[]> {
  const { equivalentNames, broaderNames } = loadTables();
  const substitutions = new Map<string, Substitution[]>();

  function addSubstitutions(source: string[], replacements: string[][]): void {
    const [firstTerm = ""] = source;
    const additions = replacements.filter(terms => terms !== source).map(replacement => ({ source, replacement }));
    substitutions.set(firstTerm, [...(substitutions.get(firstTerm) ?? []), ...additions]);
  }

  for (const names of equivalentNames) {
    const phrases = names.map(extractTerms);
    phrases.forEach(phrase => addSubstitutions(phrase, phrases));
  }
  for (const [name, names] of Object.entries(broaderNames)) {
    addSubstitutions(extractTerms(name), names.map(extractTerms));
  }
  return substitutions;
}

/** Returns `terms`, then each variant of it in which one synonym is substituted. */
export function expandSynonyms(terms: string[]): string[][] {
  const substitutions = (substitutionsByFirstTerm ??= loadSubstitutions());
  const variants = [terms];
  terms.forEach((term, index) =>
    substitutions.get(term)?.forEach(({ source, replacement }) => {
      if (!source.every((sourceTerm, offset) => terms[index + offset] === sourceTerm)) return;
      variants.push([...new Set([...terms.slice(0, index), ...replacement, ...terms.slice(index + source.length)])]);
    }),
  );
  return variants;
}

export function findRelatedTerms(term: string): string[] {
  return loadTables().relatedWords.find(terms => terms.includes(term)) ?? [];
}
