import { TextInput } from "react-native";

// @gorhom/bottom-sheet calls currentlyFocusedInput, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls to a field that takes the focus while its sheet is still sliding in, which displaces the sheet.
HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};

// react-native-web ignores the thumbColor of a switch that is on.
document.head.insertAdjacentHTML(
  "beforeend",
  '<style>div:has(+ input[role="switch"]) { background: #F9FAFB !important }</style>',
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
