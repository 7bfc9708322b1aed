let namesByInitial: Record<string, string[]> | undefined;

function loadNamesByInitial(): Record<string, string[]> {
  const companyNames: string[] = require("../../data/companyNames.json");
  const groups: Record<string, string[]> = {};
  companyNames.forEach(name => (groups[name.charAt(0)] ??= []).push(name));
  return groups;
}

/** Returns the company names whose letters before the first space, hyphen or apostrophe occur in `lowercaseText`. */
function findCandidateNames(lowercaseText: string): string[] {
  const groups = (namesByInitial ??= loadNamesByInitial());
  return [...new Set(lowercaseText.match(/\b\w/g))].flatMap(
    initial => groups[initial]?.filter(name => lowercaseText.includes(name.replace(/\W.*/, ""))) ?? [],
  );
}

function createPatternSource(name: string): string {
  return name.replace(/'s\b/g, "(['’]?s)?").replace(/ and /g, " (and|&|n) ").replace(/[ -]/g, "[ -]?");
}

/** Removes the chains, shops and makers from `foodName`: "Greggs sausage roll" is a sausage roll. */
export function removeCompanyNames(foodName: string): string {
  // One pattern for all companies takes longer to compile than ten searches.
  const candidates = findCandidateNames(foodName.toLowerCase());
  if (candidates.length === 0) return foodName.trim();
  const pattern = new RegExp(`\\b(${candidates.map(createPatternSource).join("|")})(?![\\w'’])`, "gi");
  return foodName.replace(pattern, "").trim();
}
