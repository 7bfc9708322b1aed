import { formatNumber, formatSignedNumber, parseDecimalInput } from "../numbers";

test.each([
  ["70,2", 70.2],
  ["70.2", 70.2],
  [" 13,5 ", 13.5],
  ["0", 0],
  [",5", 0.5],
  ["70.", 70],
  ["0.125", 0.125],
])("parseDecimalInput reads %j as %d", (text, expectedValue) => {
  expect(parseDecimalInput(text)).toBe(expectedValue);
});

test.each(["", ".", "-1", "1e3", "1,200", "1.2.3", "abc"])("parseDecimalInput refuses %j", text => {
  expect(parseDecimalInput(text)).toBeNull();
});

test("formatNumber drops the sign of a value that rounds to zero", () => {
  expect(formatNumber(-0.04, 1)).toBe("0.0");
});

test.each([
  [0.26, "+0.3"],
  [-0.26, "−0.3"],
  [-0.04, "0.0"],
])("formatSignedNumber formats %d as %s", (value, expectedText) => {
  expect(formatSignedNumber(value, 1)).toBe(expectedText);
});
