export { useTimelapse } from "./model/useTimelapse";
export { useVideoExport } from "./model/useVideoExport";
export { TimelapseEditor } from "./ui/TimelapseEditor";
export { VideoExportScreen } from "./ui/VideoExportScreen";
