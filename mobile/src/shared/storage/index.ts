export {
  createCollectionStore,
  listAllItems,
  type CollectionState,
  type CollectionStore,
  type MergeRules,
} from "./createCollectionStore";
export { createValueStore, type ValueState, type ValueStore } from "./createValueStore";
export { decodeItem, getVersion, type ItemFormat } from "./decodeItem";
export { parseFaultKey, type StorageFault } from "./faultStore";
export { getCompiledSchema } from "./getCompiledSchema";
export { memoizeSelector } from "./memoizeSelector";
export { createRecordStorage, type RecordStorage } from "./recordStorage";
export { createSingleItemStore, selectSingleItem } from "./singleItemStore";
export { trySetValue } from "./trySetValue";
