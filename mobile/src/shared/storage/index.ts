export {
  createCollectionStore,
  listAllItems,
  type CollectionState,
  type CollectionStore,
} from "./createCollectionStore";
export { createValueStore, type ValueStore } from "./createValueStore";
export { memoizeSelector } from "./memoizeSelector";
export { createRecordStorage, type RecordStorage } from "./recordStorage";
