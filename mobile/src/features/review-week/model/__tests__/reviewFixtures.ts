export const TARGET_INPUTS = {
  sex: "f",
  age: 30,
  heightCm: 165,
  activity: 2,
  weightKg: 70,
  goalType: "lose",
  ratePerWeekKg: 0.5,
};
