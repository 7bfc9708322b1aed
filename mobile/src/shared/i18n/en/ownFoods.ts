export const ownFoods = {
  title: "Your foods",
  settingsDetail: "Foods, recipes and saved meals",
  search: "Search your foods",
  filters: { all: "All", food: "Foods", recipe: "Recipes", meal: "Meals" },
  savedMeal: "Saved meal",
  portionOf: "1 of {{portionCount}} portions",
  continueDraft: "Continue “{{name}}”",
  draftDetail: "Draft, not saved yet",
  addFood: "Add a food",
  foodRequired: "A meal needs at least one food.",
  empty: {
    all: {
      title: "Nothing here yet",
      message: "Foods you enter or scan, your recipes and your saved meals collect here.",
    },
    food: { title: "No foods yet", message: "Foods you enter or scan collect here." },
    recipe: { title: "No recipes yet", message: "List the ingredients once, then log a portion in one tap." },
    meal: { title: "No saved meals yet", message: "On Food, open a meal’s ⋯ menu and choose Save as meal." },
    noMatch: { title: "No match", message: "Try fewer words, or add it below." },
  },
} as const;
