export {
  createWeighInStore,
  selectAllWeighIns,
  selectRecentWeighIns,
  selectWeighIn,
  type WeighIn,
} from "./model/weighInStore";
