import { Dimensions, TextInput } from "react-native";

// @gorhom/bottom-sheet calls currentlyFocusedInput, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// react-native-web always reports a `fontScale` of 1. After a resize, it is derived from the root font size instead.
const DEFAULT_ROOT_FONT_SIZE = 16;
Dimensions.addEventListener("change", dimensions => {
  dimensions.window.fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
});

// A browser scrolls a clipped container to a focused field while its sheet is sliding in, which displaces the sheet.
window.addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
  },
  { capture: true },
);

// react-native-web ignores the thumbColor of a switch that is on.
document.head.insertAdjacentHTML(
  "beforeend",
  '<style>div:has(+ input[role="switch"]) { background: #F9FAFB !important }</style>',
);

// A phone draws no focus outline around a text input.
document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none }</style>");

// A phone measures insets per view, so the top inset is 0 below the dev panel. In a browser, `initialWindowMetrics`
// is null and react-native-safe-area-context reads the window's insets from the padding of a hidden element.
document.head.insertAdjacentHTML(
  "beforeend",
  `<style>
    [data-testid="dev-panel"] { padding-top: env(safe-area-inset-top) !important }
    body > [style*="safe-area-inset-top"] { padding-top: 0 !important }
  </style>`,
);

// A mouse drag ends with a click, whereas a swipe on a phone cancels the press.
const MAX_CLICK_DISTANCE = 20;
let pointerDownX = 0;
window.addEventListener("pointerdown", event => (pointerDownX = event.clientX), { capture: true });
window.addEventListener(
  "click",
  event => {
    if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE) event.stopPropagation();
  },
  { capture: true },
);
