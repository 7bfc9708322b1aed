import { Share } from "react-native";

import { nativeTextSharing } from "../nativeTextSharing";

test("passes the text as the share sheet's message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await nativeTextSharing.shareText("K7MPQ2");
  expect(share).toHaveBeenCalledWith({ message: "K7MPQ2" });
});
