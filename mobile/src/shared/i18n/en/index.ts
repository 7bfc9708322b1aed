import { account } from "./account";
import { barcode } from "./barcode";
import { camera } from "./camera";
import { common } from "./common";
import { csv } from "./csv";
import { food } from "./food";
import { goal } from "./goal";
import { health } from "./health";
import { homeWidget } from "./homeWidget";
import { legal } from "./legal";
import { meal } from "./meal";
import { onboarding } from "./onboarding";
import { partners } from "./partners";
import { paywall } from "./paywall";
import { photos } from "./photos";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { signIn } from "./signIn";
import { sync } from "./sync";
import { today } from "./today";
import { weight } from "./weight";

export const en = {
  account,
  barcode,
  camera,
  common,
  csv,
  food,
  goal,
  health,
  homeWidget,
  legal,
  meal,
  onboarding,
  partners,
  paywall,
  photos,
  reminders,
  settings,
  signIn,
  sync,
  today,
  weight,
};
