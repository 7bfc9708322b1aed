import fc from "fast-check";

import { parseBarcode } from "../barcodes";

test("a UPC-A equals its 13-digit form", () => {
  expect(parseBarcode("041196133066").candidates).toEqual(["0041196133066"]);
  expect(parseBarcode("0041196133066").candidates).toEqual(["0041196133066"]);
});

test("accepts the 12 digits that iOS reports with type ean13", () => {
  expect(parseBarcode("041196133066", "ean13").candidates).toEqual(["0041196133066"]);
});

test.each([
  ["04252614", "0042100005264"],
  ["01234531", "0012300000451"],
  ["01234543", "0012340000053"],
  ["01234565", "0012345000065"],
])("expands UPC-E %s, and lists the printed form second", (printedCode, expandedCode) => {
  expect(parseBarcode(printedCode, "upc_e").candidates).toEqual([expandedCode, printedCode]);
});

test("reads typed digits that fail the EAN-8 check as a UPC-E", () => {
  expect(parseBarcode("04252614").candidates[0]).toBe(parseBarcode("042100005264").candidates[0]);
});

test("leaves an EAN-8 unchanged", () => {
  expect(parseBarcode("96385074").candidates).toEqual(["96385074"]);
});

test("lists both readings of typed digits that are a valid EAN-8 and UPC-E", () => {
  expect(parseBarcode("01234565").candidates).toEqual(["01234565", "0012345000065"]);
});

test("never expands a scanned EAN-8", () => {
  expect(parseBarcode("01234565", "ean8").candidates).toEqual(["01234565"]);
});

test("ignores spaces and hyphens", () => {
  expect(parseBarcode(" 0 41196-13306 6").candidates).toEqual(["0041196133066"]);
});

test.each(["", "1234567", "4119613306", "20000000000150", "20000000000a5"])("rejects the format of %j", text => {
  expect(parseBarcode(text)).toEqual({ error: "invalidLength" });
});

test("exactly one value of any digit makes an EAN-13 valid", () => {
  const property = fc.property(fc.stringMatching(/^\d{12}$/), fc.nat(12), (digits, index) => {
    const codes = [..."0123456789"].map(digit => digits.slice(0, index) + digit + digits.slice(index));
    expect(codes.filter(code => parseBarcode(code).error === "invalidCheckDigit")).toHaveLength(9);
  });
  fc.assert(property, { seed: 1 });
});
