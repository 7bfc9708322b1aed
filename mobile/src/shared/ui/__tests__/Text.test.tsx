import { render, screen } from "@testing-library/react-native";

import { Text } from "../Text";

test.each([
  ["1 glass · 237 g", "1 glass · 237\u00A0g"],
  ["11 st 10.3 lb", "11\u00A0st 10.3\u00A0lb"],
  ["2 starters", "2 starters"],
])("“%s” has a no-break space before each unit only", (text, expectedText) => {
  render(<Text>{text}</Text>);
  expect(screen.getByText(expectedText, { normalizer: value => value })).toBeOnTheScreen();
});
