import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { cameraMock } from "../../../../test/cameraMock";
import { createPackagedProduct } from "../../../../test/fakes/createFakeOpenFoodFacts";
import { expireSubscription } from "../../../../test/foodActions";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";
import { KNOWN_BARCODE, renderWithProduct, scanBarcode, UNKNOWN_BARCODE } from "../../../../test/scanBarcode";
import { calculateScanBox } from "../model/scanBox";

const SCANNER_URL = "/scan-barcode";

async function typeBarcode(text) {
  await pressControl("Type barcode");
  await typeText("Barcode number", text);
  await pressControl("Look up");
}

describe("logging", () => {
  test("logs to the date and slot of the route", async () => {
    const { listEntries } = await renderWithProduct(`${SCANNER_URL}?date=2027-01-06&slot=dinner`);
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ date: "2027-01-06", slot: "dinner", grams: 15 }]);
  });

  test("logs to the current meal when the route parameters are invalid", async () => {
    const { listEntries } = await renderWithProduct(`${SCANNER_URL}?date=2027-02-30&slot=brunch&source=search`);
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ date: "2027-01-07", slot: "lunch" }]);
  });

  test("asks for missing calories", async () => {
    const product = { per100g: { proteinG: 0, carbsG: 10.8, fatG: 0 } };
    await renderWithProduct(SCANNER_URL, { product });
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Add");
    expect(screen.getByText(/^Calories: enter a number/)).toBeOnTheScreen();
  });

  test("keeps the known nutrients of a product without calories", async () => {
    const product = { per100g: { proteinG: 0, carbsG: 10.8, fatG: 0 } };
    const { listEntries } = await renderWithProduct(SCANNER_URL, { product });
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Add");

    await typeText("Calories", "45");
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ name: "Hazelnut spread", per100g: { ...product.per100g, kcal: 45 } }]);
  });

  test("the 12-digit and 13-digit forms of a barcode are one food", async () => {
    const { services, listEntries } = await renderWithProduct("/", { product: { barcode: "0041196133066" } });
    for (const barcode of ["041196133066", "0041196133066"]) {
      await pressControl("Scan barcode");
      await scanBarcode(barcode);
      await pressControl("Add");
    }
    expect(listEntries().map(entry => entry.foodKey)).toEqual(Array(2).fill("barcode:0041196133066"));
    expect(services.openFoodFacts.requests).toHaveLength(1);
  });

  test("looks up a UPC-E in its expanded form, then as printed", async () => {
    const { services } = await renderWithProduct(SCANNER_URL, { product: { barcode: "04252614" } });
    await scanBarcode("04252614", { type: "upc_e" });
    expect(services.openFoodFacts.requests).toEqual(["0042100005264", "04252614"]);
    expect(screen.getByRole("heading", { name: "Hazelnut spread" })).toBeOnTheScreen();
  });

  test("a drink is shown in millilitres only", async () => {
    await renderWithProduct(SCANNER_URL, { product: { isLiquid: true, servingSize: 250 } });
    await scanBarcode(KNOWN_BARCODE);
    expect(screen.getByRole("radio", { name: "serving · 250 ml" })).toBeOnTheScreen();
    expect(screen.queryByText(/250 g/)).toBeNull();
  });

  test("a subscription that ends during manual entry keeps the typed values", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    await scanBarcode(UNKNOWN_BARCODE);
    await typeText("Name", "Flapjack");
    await expireSubscription(services);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Flapjack");
  });

  test("a deep link does not start a free user's camera", async () => {
    await renderWithProduct(SCANNER_URL, { isSubscriber: false });
    expect(cameraMock.props).toBeNull();
  });

  test("a deep link leads a free user to the paywall", async () => {
    const { app } = await renderWithProduct(SCANNER_URL, { isSubscriber: false });
    await pressControl("See plans");
    expect(app.getPathname()).toBe("/paywall");
  });
});

describe("failed lookups", () => {
  test("offline shows that it needs connection", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    act(() => services.network.setOnline(false));
    await scanBarcode(KNOWN_BARCODE);
    expect(screen.getByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
  });

  test("a retry succeeds after reconnecting", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    act(() => services.network.setOnline(false));
    await scanBarcode(KNOWN_BARCODE);

    act(() => services.network.setOnline(true));
    await pressControl("Try again");
    expect(await screen.findByRole("heading", { name: "Hazelnut spread" })).toBeOnTheScreen();
  });

  test("says when the service is busy", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    services.openFoodFacts.isBusy = true;
    await scanBarcode(KNOWN_BARCODE);
    expect(screen.getByRole("heading", { name: "Open Food Facts is busy" })).toBeOnTheScreen();
  });

  test("a busy service offers manual entry with the barcode", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    services.openFoodFacts.isBusy = true;
    await scanBarcode(KNOWN_BARCODE);

    await pressControl("Enter it yourself");
    expect(screen.getByLabelText("Barcode")).toHaveDisplayValue(KNOWN_BARCODE);
  });

  test("the late reply to a cancelled lookup opens no sheet", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    let resolveProduct;
    services.openFoodFacts.getProduct = () => new Promise(resolve => (resolveProduct = resolve));
    await scanBarcode(KNOWN_BARCODE);
    await pressControl("Cancel");
    resolveProduct(createPackagedProduct());
    await advanceTimers(10);
    expect(screen.queryByText("Hazelnut spread")).toBeNull();
  });
});

describe("typed entry", () => {
  test("a wrong check digit shows an error and sends nothing", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    await typeBarcode("2000000000016");
    expect(screen.getByText(/isn’t a valid barcode/)).toBeOnTheScreen();
    expect(services.openFoodFacts.requests).toEqual([]);
  });

  test("offers Settings when the camera is denied", async () => {
    cameraMock.permission = "denied";
    await renderWithProduct(SCANNER_URL);
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  test("logs a product when the camera is denied", async () => {
    cameraMock.permission = "denied";
    const { listEntries } = await renderWithProduct(SCANNER_URL);
    await typeBarcode(KNOWN_BARCODE);
    await pressControl("Add");
    expect(listEntries()).toMatchObject([{ barcode: KNOWN_BARCODE }]);
  });

  test("is suggested when the camera fails to start", async () => {
    await renderWithProduct(SCANNER_URL);
    act(() => cameraMock.props.onMountError({ message: "Camera in use" }));
    expect(screen.getByText(/type the number instead/)).toBeOnTheScreen();
  });
});

describe("camera", () => {
  test("reads only a barcode whose centre is inside the scan box", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    const box = calculateScanBox(Dimensions.get("window"));
    const createCornerPoints = y => [
      { x: box.x - 10, y },
      { x: box.x + box.width + 10, y },
    ];
    await scanBarcode(UNKNOWN_BARCODE, { cornerPoints: createCornerPoints(box.y - 1) });
    await scanBarcode(KNOWN_BARCODE, { cornerPoints: createCornerPoints(box.y + 1) });
    expect(services.openFoodFacts.requests).toEqual([KNOWN_BARCODE]);
  });

  test("ignores a misread, and every frame after the first valid read", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    const { onBarcodeScanned } = cameraMock.props;
    act(() =>
      ["2000000000016", KNOWN_BARCODE, UNKNOWN_BARCODE].forEach(data => onBarcodeScanned({ type: "ean13", data })),
    );
    await advanceTimers(1);
    expect(services.openFoodFacts.requests).toEqual([KNOWN_BARCODE]);
    expect(services.haptics.calls).toEqual([["playSuccess"]]);
  });

  test("ignores a barcode that was just dismissed", async () => {
    await renderWithProduct(SCANNER_URL);
    await scanBarcode(KNOWN_BARCODE);
    fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1));
    await scanBarcode(KNOWN_BARCODE);
    expect(screen.queryByText("Hazelnut spread")).toBeNull();
  });

  test("reads a dismissed barcode again after two seconds", async () => {
    const { services } = await renderWithProduct(SCANNER_URL);
    await scanBarcode(KNOWN_BARCODE);
    fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1));
    await scanBarcode(KNOWN_BARCODE);

    services.clock.setTime("2027-01-07T12:30:02");
    await scanBarcode(KNOWN_BARCODE);
    expect(screen.getByText("Hazelnut spread")).toBeOnTheScreen();
  });

  test("the torch button turns the torch on", async () => {
    await renderWithProduct(SCANNER_URL);
    await pressControl("Turn torch on");
    expect(cameraMock.props.enableTorch).toBe(true);
  });

  test("a sheet turns the torch off", async () => {
    await renderWithProduct(SCANNER_URL);
    await pressControl("Turn torch on");
    await scanBarcode(KNOWN_BARCODE);
    expect(cameraMock.props.enableTorch).toBe(false);
  });

  test("auto-zoom cycles through the platform's steps every 1.5 seconds", async () => {
    await renderWithProduct(SCANNER_URL);
    for (const expectedZoom of Platform.OS === "ios" ? [0, 0.08, 0.15, 0] : [0, 0.2, 0.3, 0]) {
      expect(cameraMock.props.zoom).toBe(expectedZoom);
      await advanceTimers(1500);
    }
  });

  test.each([
    ["a read", () => scanBarcode(KNOWN_BARCODE)],
    ["the zoom button", () => pressControl("Change zoom")],
    [
      "a pinch",
      () =>
        act(async () =>
          fireGestureHandler(getByGestureTestId("barcode-pinch"), [{ scale: 1 }, { scale: 1.2 }, { scale: 1.5 }]),
        ),
    ],
  ])("%s stops auto-zoom", async (_description, performAction) => {
    await renderWithProduct(SCANNER_URL);
    await performAction();
    const { zoom } = cameraMock.props;
    await advanceTimers(1500);
    expect(cameraMock.props.zoom).toBe(zoom);
  });
});
