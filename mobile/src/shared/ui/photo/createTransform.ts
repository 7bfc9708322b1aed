import type { Placement } from "../../lib/photoAlignment";

type Transform = [{ translateX: number }, { translateY: number }, { rotate: string }, { scale: number }];

export function createTransform({ translateX, translateY, rotationRad, scale }: Placement): Transform {
  "worklet";
  return [{ translateX }, { translateY }, { rotate: `${rotationRad}rad` }, { scale }];
}
