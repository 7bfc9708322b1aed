import fc from "fast-check";

import { adjustAlignment, calculatePlacement, DEFAULT_ALIGNMENT } from "../photoAlignment";

const PROPERTY_OPTIONS = { seed: 7 };

function generateNumber(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const alignmentArbitrary = fc.record({
  offsetX: generateNumber(-0.1, 0.1),
  offsetY: generateNumber(-0.1, 0.1),
  scale: generateNumber(2, 3),
  rotationDeg: generateNumber(-180, 180),
});

/** Returns the point of the image under a point of the frame. Both are fractions, measured from the centre. */
function findImagePoint(alignment, frameWidth: number, frameX: number, frameY: number) {
  const { width, height, translateX, translateY, rotationRad, scale } = calculatePlacement(alignment, 1.5, frameWidth);
  const x = (frameX * frameWidth - translateX) / scale;
  const y = ((frameY * frameWidth * 4) / 3 - translateY) / scale;
  const [cosine, sine] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  return [(x * cosine + y * sine) / width, (y * cosine - x * sine) / height];
}

function expectSamePoint(actualPoint: number[], expectedPoint: number[]) {
  expect(actualPoint).toEqual(expectedPoint.map(coordinate => expect.closeTo(coordinate, 8)));
}

describe("calculatePlacement", () => {
  it.each([
    [3 / 4, 300, 400],
    [2, 800, 400],
    [1 / 2, 300, 600],
  ])("covers a 300 by 400 frame with an image of aspect ratio %d", (aspectRatio, width, height) => {
    expect(calculatePlacement(DEFAULT_ALIGNMENT, aspectRatio, 300)).toMatchObject({ width, height });
  });

  it("measures each offset against its own side of the frame", () => {
    const placement = calculatePlacement({ ...DEFAULT_ALIGNMENT, offsetX: 0.1, offsetY: -0.25 }, 2, 300);
    expect(placement).toMatchObject({ translateX: 30, translateY: -100 });
  });

  it("shows the same picture at every frame size", () => {
    fc.assert(
      fc.property(alignmentArbitrary, generateNumber(40, 2000), (alignment, frameWidth) => {
        expectSamePoint(findImagePoint(alignment, frameWidth, 0.3, -0.4), findImagePoint(alignment, 720, 0.3, -0.4));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("adjustAlignment", () => {
  it("keeps the same point of the image under the pivot", () => {
    const changeArbitrary = fc.record({
      scaleFactor: generateNumber(0.5, 3),
      rotationDeg: generateNumber(-180, 180),
      pivotX: generateNumber(-0.2, 0.2),
      pivotY: generateNumber(-0.2, 0.2),
    });
    fc.assert(
      fc.property(alignmentArbitrary, changeArbitrary, (alignment, change) => {
        expectSamePoint(
          findImagePoint(adjustAlignment(alignment, change), 300, change.pivotX, change.pivotY),
          findImagePoint(alignment, 300, change.pivotX, change.pivotY),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [100, 4],
    [0, 0.5],
  ])("limits a scale factor of %d to a scale of %d", (scaleFactor, expectedScale) => {
    expect(adjustAlignment(DEFAULT_ALIGNMENT, { scaleFactor }).scale).toBe(expectedScale);
  });

  it("stops a move before the image leaves the frame", () => {
    expect(adjustAlignment(DEFAULT_ALIGNMENT, { moveX: 9, moveY: -9 })).toMatchObject({ offsetX: 0.5, offsetY: -0.5 });
  });
});
