import { account } from "./account";
import { backup } from "./backup";
import { barcode } from "./barcode";
import { camera } from "./camera";
import { common } from "./common";
import { csv } from "./csv";
import { food } from "./food";
import { foodDay } from "./foodDay";
import { foodEditor } from "./foodEditor";
import { foodLog } from "./foodLog";
import { foodSearch } from "./foodSearch";
import { goal } from "./goal";
import { goalChoice } from "./goalChoice";
import { health } from "./health";
import { homeWidget } from "./homeWidget";
import { insights } from "./insights";
import { legal } from "./legal";
import { meal } from "./meal";
import { onboarding } from "./onboarding";
import { ownFoods } from "./ownFoods";
import { partners } from "./partners";
import { paywall } from "./paywall";
import { photos } from "./photos";
import { recipes } from "./recipes";
import { reminders } from "./reminders";
import { review } from "./review";
import { settings } from "./settings";
import { signIn } from "./signIn";
import { storage } from "./storage";
import { sync } from "./sync";
import { today } from "./today";
import { units } from "./units";
import { weight } from "./weight";

export const en = {
  account,
  backup,
  barcode,
  camera,
  common,
  csv,
  food,
  foodDay,
  foodEditor,
  foodLog,
  foodSearch,
  goal,
  goalChoice,
  health,
  homeWidget,
  insights,
  legal,
  meal,
  onboarding,
  ownFoods,
  partners,
  paywall,
  photos,
  recipes,
  reminders,
  review,
  settings,
  signIn,
  storage,
  sync,
  today,
  units,
  weight,
};
