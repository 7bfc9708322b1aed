const { PluralRules } = Intl;
afterEach(() => {
  Intl.PluralRules = PluralRules;
  jest.resetModules();
});

test("plurals work without Intl.PluralRules, which Hermes lacks", async () => {
  Intl.PluralRules = undefined;
  const { t } = await import("../translate");
  expect([1, 2].map(count => t("goal.rateDetail", { energy: "1,400 kcal", count }))).toEqual([
    "1,400 kcal a day · about 1 week",
    "1,400 kcal a day · about 2 weeks",
  ]);
});

test("an interpolated value is not read as a template", async () => {
  const { t } = await import("../translate");
  expect(t("goal.rate", { rate: "{{rate}} $t(common.back) <b>" })).toBe("{{rate}} $t(common.back) <b> a week");
});
