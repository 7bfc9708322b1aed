interface Company {
  name: string;
  /** The letters before the first space, hyphen or apostrophe, which every spelling of the name has. */
  prefix: string;
}

let companies: Company[] | undefined;

function loadCompanies(): Company[] {
  const companyNames: string[] = require("../../data/companyNames.json");
  return companyNames.map(name => ({ name, prefix: name.replace(/\W.*/, "") }));
}

function createPatternSource({ name }: Company): string {
  return name.replace(/'s\b/g, "(['’]?s)?").replace(/ and /g, " (and|&|n) ").replace(/[ -]/g, "[ -]?");
}

/** Removes the chains, shops and makers from `foodName`: "Greggs sausage roll" is a sausage roll. */
export function removeCompanyNames(foodName: string): string {
  const lowercaseName = foodName.toLowerCase();
  // One pattern for all companies takes longer to compile than ten searches.
  const candidates = (companies ??= loadCompanies()).filter(({ prefix }) => lowercaseName.includes(prefix));
  if (candidates.length === 0) return foodName.trim();
  const pattern = new RegExp(`\\b(${candidates.map(createPatternSource).join("|")})(?![\\w'’])`, "gi");
  return foodName.replace(pattern, "").trim();
}
