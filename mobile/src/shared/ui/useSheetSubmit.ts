import { useRef } from "react";

/**
 * Returns a function that calls `save` and closes the sheet when that returns true. Later calls are ignored, because
 * a sheet still receives touches during its closing animation.
 */
export function useSheetSubmit<Value>(save: (value: Value) => boolean, onClose: () => void): (value: Value) => boolean {
  const isSavedRef = useRef(false);
  return value => {
    if (isSavedRef.current) return true;
    isSavedRef.current = save(value);
    if (isSavedRef.current) onClose();
    return isSavedRef.current;
  };
}
