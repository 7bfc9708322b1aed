export * from "@gorhom/bottom-sheet/mock";
