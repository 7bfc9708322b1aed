import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { act, render, screen } from "@testing-library/react-native";
import { makeMutable } from "react-native-reanimated";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { createTestServices } from "../../../../test/createTestServices";
import { ServicesContext } from "../../services";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { colorsByScheme } from "../theme/colors";
import { ColorSchemeContext } from "../theme/colorSchemeContext";

const mockAnimatedIndex = makeMutable(0);

jest.mock("expo-router", () => ({ useIsFocused: () => true, useNavigation: jest.fn() }));

// As in the library, the provider renders a modal's content and keeps it after the modal has unmounted.
jest.mock("@gorhom/bottom-sheet", () => {
  const { createContext, use, useEffect, useImperativeHandle, useState } = jest.requireActual("react");
  const PortalContext = createContext(null);
  return {
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
    useBottomSheet: () => ({ animatedIndex: mockAnimatedIndex }),
    BottomSheetModalProvider({ children }) {
      const [content, setContent] = useState(null);
      return (
        <PortalContext value={setContent}>
          {children}
          {content}
        </PortalContext>
      );
    },
    BottomSheetModal({ ref, containerComponent: Container, children }) {
      const setContent = use(PortalContext);
      useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: jest.fn() }));
      useEffect(() => setContent(<Container>{children}</Container>), [setContent, Container, children]);
      return null;
    },
  };
});

function renderDarkSheetInLightTheme() {
  const services = createTestServices();
  const insets = { top: 0, bottom: 0 };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={insets}>
        <ColorSchemeContext value="light">
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ColorSchemeContext>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
  render(
    <ColorSchemeContext value="dark">
      <Sheet title="Title" onClose={jest.fn()}>
        <Text>Content</Text>
      </Sheet>
    </ColorSchemeContext>,
    { wrapper },
  );
}

async function moveSheet(index) {
  mockAnimatedIndex.set(index);
  await act(() => jest.advanceTimersByTimeAsync(20));
}

beforeEach(async () => {
  jest.useFakeTimers();
  renderDarkSheetInLightTheme();
  await moveSheet(0);
});

test("the content has the colour scheme of the sheet's caller", () => {
  expect(screen.getByText("Content")).toHaveStyle({ color: colorsByScheme.dark.text });
});

test("a dismissed sheet stays mounted during its closing animation", async () => {
  screen.rerender(<Text>Screen</Text>);
  await moveSheet(-0.5);
  expect(screen.getByText("Content")).toBeOnTheScreen();
});

test("a dismissed sheet unmounts at the closed position, without the library's onDismiss", async () => {
  screen.rerender(<Text>Screen</Text>);
  await moveSheet(-1);
  expect(screen.queryByText("Content")).toBeNull();
});

test("an open sheet that is dragged to the closed position stays mounted", async () => {
  await moveSheet(-1);
  expect(screen.getByText("Content")).toBeOnTheScreen();
});
