let companyPattern: RegExp | undefined;

function createCompanyPattern(): RegExp {
  const companyNames: string[] = require("../../data/companyNames.json");
  const patterns = companyNames.map(name =>
    name.replace(/'s\b/g, "(['’]?s)?").replace(/ and /g, " (and|&|n) ").replace(/[ -]/g, "[ -]?"),
  );
  return new RegExp(`\\b(${patterns.join("|")})(?![\\w'’])`, "gi");
}

/** Removes the chains, shops and makers from `foodName`: "Greggs sausage roll" is a sausage roll. */
export function removeCompanyNames(foodName: string): string {
  return foodName.replace((companyPattern ??= createCompanyPattern()), "").trim();
}
