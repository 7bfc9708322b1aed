import { findUnit } from "../../amounts/units";
import { splitEntries } from "../../text/wordList";
import { findWordRole } from "../words/grammarWords";

const FOOD_EMOJI = `
  🍎 apple, 🍏 apple, 🍐 pear, 🍊 orange, 🍌 banana, 🍉 watermelon, 🍇 grapes, 🍓 strawberries, 🫐 blueberries, 🍒 cherries,
  🍑 peach, 🥭 mango, 🍍 pineapple, 🥝 kiwi, 🍅 tomato, 🥑 avocado, 🥦 broccoli, 🥒 cucumber, 🌽 corn, 🥕 carrot, 🥔 potato,
  🍠 sweet potato, 🥐 croissant, 🥯 bagel, 🍞 bread, 🥖 baguette, 🥨 pretzel, 🧀 cheese, 🥚 egg, 🍳 fried egg, 🧈 butter,
  🥞 pancakes, 🧇 waffle, 🥓 bacon, 🥩 steak, 🍗 chicken drumstick, 🌭 hot dog, 🍔 hamburger, 🍟 fries, 🍕 pizza slice,
  🥪 sandwich, 🌮 taco, 🌯 burrito, 🥗 salad, 🍝 spaghetti bolognese, 🍜 ramen, 🍲 stew, 🍛 curry, 🍣 sushi, 🥟 dumplings,
  🍤 shrimp, 🍚 rice, 🥣 cereal, 🍦 ice cream, 🍨 ice cream, 🥧 pie, 🧁 cupcake, 🍰 cake, 🎂 cake, 🍫 chocolate, 🍿 popcorn,
  🍩 doughnut, 🍪 cookie, 🥜 peanuts, 🍯 honey, 🥛 milk, ☕ coffee, 🍵 green tea, 🥤 cola, 🧃 juice, 🧋 bubble tea, 🍺 beer,
  🍻 beer, 🍷 wine, 🥂 champagne, 🥃 whiskey, 🍸 martini
`;

const EMOJI = "[\\u{1f000}-\\u{1faff}\\u2600-\\u27bf]";
const EMOJI_RUN_PATTERN = new RegExp(`(\\b[a-z]{1,20} ?)?((?:${EMOJI} ?)+)(?=([a-z]*))`, "gu");
const REPEATED_EMOJI_PATTERN = new RegExp(`(${EMOJI})(?: ?\\1)*`, "gu");

function nameRepeatedEmoji(run: string, emoji: string): string {
  const name = splitEntries(FOOD_EMOJI).find(entry => entry.startsWith(emoji));
  const count = run.split(emoji).length - 1;
  return name === undefined ? " , " : ` ${count > 1 ? count : ""}${name.slice(emoji.length)} , `;
}

function isContentWord(word: string): boolean {
  return word.length > 2 && !/^(two|three|four|some)$/.test(word) && !findWordRole(word) && !findUnit(word);
}

/** Replaces each food emoji by its name, unless it only decorates an adjacent word: "latte ☕". */
export function replaceEmoji(text: string): string {
  return text.replace(EMOJI_RUN_PATTERN, (_, previousWord: string = "", run: string, nextWord: string) => {
    const isDecoration = isContentWord(previousWord.trim()) || isContentWord(nextWord);
    return previousWord + (isDecoration ? " , " : run.replace(REPEATED_EMOJI_PATTERN, nameRepeatedEmoji));
  });
}
