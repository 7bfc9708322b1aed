import { render, screen } from "@testing-library/react-native";

import { ExpoVideoPlayer } from "../ExpoVideoPlayer";

jest.mock("expo-video", () => ({
  VideoView: "VideoView",
  useVideoPlayer: (source, setUpPlayer) => {
    const player = { source, play: jest.fn() };
    setUpPlayer(player);
    return player;
  },
}));

function renderPlayer() {
  render(<ExpoVideoPlayer uri="file:///video.mp4" accessibilityLabel="Video" />);
  return screen.getByLabelText("Video").props;
}

it("plays the file in a loop", () => {
  const { player } = renderPlayer();
  expect(player).toMatchObject({ source: "file:///video.mp4", loop: true });
  expect(player.play).toHaveBeenCalled();
});

it("offers no full-screen player, which would be outside the vault", () => {
  expect(renderPlayer().fullscreenOptions).toEqual({ enable: false });
});
