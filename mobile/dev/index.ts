import "@expo/metro-runtime";

import { startApp } from "@/app/startApp";

import { createDevServices } from "./createDevServices";
import { DevPanel } from "./panel/DevPanel";

startApp(createDevServices(), DevPanel);
