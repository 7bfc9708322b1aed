import { act, screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../test/createTestAccount";
import { createTestServices } from "../../../test/createTestServices";
import { advanceTimers, openTab, renderApp, touchControl } from "../../../test/renderApp";

test("a signed-out user starts at sign-in", async () => {
  const app = await renderApp(createTestServices({ userId: null }));
  expect(app.getPathname()).toBe("/sign-in");
});

test("a deep link leads a signed-out user to sign-in", async () => {
  const app = await renderApp(createTestServices({ userId: null }), "/weigh-in");
  expect(app.getPathname()).toBe("/sign-in");
});

test("a new user starts at onboarding", async () => {
  const app = await renderApp(createTestServices());
  expect(app.getPathname()).toBe("/onboarding");
});

test("a returning user starts at Today", async () => {
  const app = await renderApp(createTestAccount().services);
  expect(app.getPathname()).toBe("/");
});

test("an unknown link leads to Today", async () => {
  const app = await renderApp(createTestAccount().services, "/unknown");
  expect(app.getPathname()).toBe("/");
});

test.each(["Food", "Weight", "Photos", "Partners"])("the %s tab opens its route", async tabName => {
  const app = await renderApp(createTestAccount().services);
  await openTab(tabName);
  expect(app.getPathname()).toBe(`/${tabName.toLowerCase()}`);
});

test("signing out leads to sign-in", async () => {
  const { services } = createTestAccount();
  const app = await renderApp(services);
  await act(() => services.auth.signOut());
  expect(app.getPathname()).toBe("/sign-in");
});

describe("the double-tap guard", () => {
  async function closeWeeklyReview() {
    await renderApp(createTestAccount().services, "/weekly-review");
    await touchControl("Done");
  }

  test("is absent at start-up", async () => {
    await renderApp(createTestAccount().services);
    expect(screen.queryByTestId("double-tap-guard")).toBeNull();
  });

  test("covers a newly opened screen", async () => {
    await renderApp(createTestAccount().services);
    await touchControl("Settings");
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
  });

  test("covers a screen when the screen above it closes", async () => {
    await closeWeeklyReview();
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
  });

  test("is removed after 500 ms", async () => {
    await closeWeeklyReview();
    await advanceTimers(500);
    expect(screen.queryByTestId("double-tap-guard")).toBeNull();
  });
});
