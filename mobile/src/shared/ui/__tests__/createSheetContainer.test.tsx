import { act, render, screen } from "@testing-library/react-native";

import { createSheetContainer } from "../createSheetContainer";
import { Text } from "../Text";

test.each([
  [250, 1],
  [500, 0],
])("%i ms after scheduleRemoval, the container holds %i sheets", (durationMs, expectedCount) => {
  jest.useFakeTimers();
  const { Component, scheduleRemoval } = createSheetContainer();
  render(<Text>Sheet</Text>, { wrapper: Component });
  scheduleRemoval();
  act(() => jest.advanceTimersByTime(durationMs));
  expect(screen.queryAllByText("Sheet")).toHaveLength(expectedCount);
});
