export const units = {
  title: "Units",
  sections: { weightUnit: "Body weight", heightUnit: "Height", foodUnit: "Food portions", energyUnit: "Energy" },
  names: {
    kg: "Kilograms",
    lb: "Pounds",
    st: "Stone and pounds",
    cm: "Centimetres",
    ft: "Feet and inches",
    g: "Grams",
    oz: "Ounces",
    kcal: "Calories",
    kJ: "Kilojoules",
  },
  note: "Switch whenever you like. Nothing you’ve logged is changed or rounded.",
} as const;
