import type { FoodCategory } from "@steadyplate/contracts/foodCategories";
import Apple from "lucide-react-native/icons/apple";
import Banana from "lucide-react-native/icons/banana";
import Bean from "lucide-react-native/icons/bean";
import Beef from "lucide-react-native/icons/beef";
import Beer from "lucide-react-native/icons/beer";
import CakeSlice from "lucide-react-native/icons/cake-slice";
import Candy from "lucide-react-native/icons/candy";
import Carrot from "lucide-react-native/icons/carrot";
import Cherry from "lucide-react-native/icons/cherry";
import Citrus from "lucide-react-native/icons/citrus";
import Coffee from "lucide-react-native/icons/coffee";
import Cookie from "lucide-react-native/icons/cookie";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Croissant from "lucide-react-native/icons/croissant";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Droplet from "lucide-react-native/icons/droplet";
import Droplets from "lucide-react-native/icons/droplets";
import Drumstick from "lucide-react-native/icons/drumstick";
import EggFried from "lucide-react-native/icons/egg-fried";
import Fish from "lucide-react-native/icons/fish";
import GlassWater from "lucide-react-native/icons/glass-water";
import Grape from "lucide-react-native/icons/grape";
import Hamburger from "lucide-react-native/icons/hamburger";
import IceCreamCone from "lucide-react-native/icons/ice-cream-cone";
import LeafyGreen from "lucide-react-native/icons/leafy-green";
import Milk from "lucide-react-native/icons/milk";
import Nut from "lucide-react-native/icons/nut";
import Package from "lucide-react-native/icons/package";
import Pizza from "lucide-react-native/icons/pizza";
import Salad from "lucide-react-native/icons/salad";
import Sandwich from "lucide-react-native/icons/sandwich";
import Shrimp from "lucide-react-native/icons/shrimp";
import Soup from "lucide-react-native/icons/soup";
import Utensils from "lucide-react-native/icons/utensils";
import UtensilsCrossed from "lucide-react-native/icons/utensils-crossed";
import Wheat from "lucide-react-native/icons/wheat";
import Wine from "lucide-react-native/icons/wine";
import Zap from "lucide-react-native/icons/zap";

import type { ColorRole } from "@/shared/ui";

import type { FoodItem } from "../model/foodSchemas";
import { inferCategory } from "../model/inferCategory";
import { isOwnRecipe } from "../model/recipes";

type Glyph = typeof Apple;

interface IconStyle {
  Glyph: Glyph;
  color: ColorRole;
}

export type IconFood = Pick<FoodItem, "foodKey" | "name" | "category"> & Partial<Pick<FoodItem, "barcode" | "grams">>;

const ICONS_BY_CATEGORY: Record<FoodCategory, IconStyle> = {
  fruit: { Glyph: Apple, color: "success" },
  vegetable: { Glyph: Carrot, color: "success" },
  legume: { Glyph: Bean, color: "success" },
  nut: { Glyph: Nut, color: "carbs" },
  grain: { Glyph: Wheat, color: "carbs" },
  cereal: { Glyph: Wheat, color: "carbs" },
  bread: { Glyph: Croissant, color: "carbs" },
  meat: { Glyph: Beef, color: "accentText" },
  poultry: { Glyph: Drumstick, color: "accentText" },
  fish: { Glyph: Fish, color: "trend" },
  egg: { Glyph: EggFried, color: "carbs" },
  dairy: { Glyph: Milk, color: "protein" },
  fat: { Glyph: Droplet, color: "fat" },
  condiment: { Glyph: Droplets, color: "fat" },
  hotDrink: { Glyph: Coffee, color: "protein" },
  coldDrink: { Glyph: CupSoda, color: "protein" },
  alcohol: { Glyph: Wine, color: "fat" },
  sweet: { Glyph: Candy, color: "fat" },
  dessert: { Glyph: CakeSlice, color: "fat" },
  snack: { Glyph: Cookie, color: "carbs" },
  soup: { Glyph: Soup, color: "accentText" },
  salad: { Glyph: Salad, color: "success" },
  sandwich: { Glyph: Sandwich, color: "carbs" },
  pizza: { Glyph: Pizza, color: "accentText" },
  mainDish: { Glyph: UtensilsCrossed, color: "accentText" },
};

/** Common foods that their category's glyph would misrepresent. */
const NAMED_GLYPHS: Partial<Record<FoodCategory, [namePattern: RegExp, glyph: Glyph][]>> = {
  fruit: [
    [/banana/i, Banana],
    [/orange|lemon|lime|grapefruit|clementine/i, Citrus],
    [/grape|raisin/i, Grape],
    [/cherr|berr/i, Cherry],
  ],
  vegetable: [[/lettuce|spinach|kale|cabbage|broccoli/i, LeafyGreen]],
  fish: [[/shrimp|prawn/i, Shrimp]],
  coldDrink: [[/water/i, GlassWater]],
  alcohol: [[/beer|lager|cider|stout/i, Beer]],
  dessert: [[/ice cream/i, IceCreamCone]],
  sandwich: [[/burger/i, Hamburger]],
  mainDish: [[/bowl|curry|noodle|stew|chill?i/i, Soup]],
};

export function selectFoodIcon(food: IconFood): IconStyle {
  if (isOwnRecipe(food)) return { Glyph: CookingPot, color: "accentText" };
  const category = food.category ?? inferCategory(food.foodKey);
  if (category === undefined) {
    if (food.barcode !== undefined) return { Glyph: Package, color: "trend" };
    return { Glyph: food.grams === null ? Zap : Utensils, color: "secondaryText" };
  }
  const icon = ICONS_BY_CATEGORY[category];
  const [, Glyph = icon.Glyph] = NAMED_GLYPHS[category]?.find(([namePattern]) => namePattern.test(food.name)) ?? [];
  return { ...icon, Glyph };
}
