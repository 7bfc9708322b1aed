import { useMutation, type UseMutationOptions, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

/** Ignores `mutate` while a call is pending. `isPending` disables a button only at a later render, after a double tap. */
export function useExclusiveMutation<Data, Failure = Error, Variables = void>(
  options: Omit<UseMutationOptions<Data, Failure, Variables>, "onSettled">,
): UseMutationResult<Data, Failure, Variables> {
  const isPendingRef = useRef(false);
  const mutation = useMutation({ ...options, onSettled: () => void (isPendingRef.current = false) });
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      mutation.mutate(...parameters);
    },
  };
}
