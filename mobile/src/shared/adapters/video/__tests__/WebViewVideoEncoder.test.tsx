import { fireEvent, render, screen } from "@testing-library/react-native";

import { WebViewVideoEncoder } from "../WebViewVideoEncoder";

// Babel replaces a DOM component with this web view. e2e/flows/photos.spec.ts runs the code inside it.
jest.mock("expo/dom/internal", () => ({
  WebView: ({ dom, ...props }) => jest.requireActual("react").createElement("WebView", { ...props, ...dom }),
}));

function renderEncoder() {
  jest.useFakeTimers();
  const props = {
    readFrame: async index => `frame-${index}`,
    writeChunk: jest.fn(async () => {}),
    onFinish: jest.fn(),
  };
  render(<WebViewVideoEncoder frameCount={3} framesPerSecond={5} {...props} />);
  return props;
}

it("passes the job's frames to the web view", async () => {
  renderEncoder();
  const { frameCount, framesPerSecond, readFrame } = screen.root.props;
  expect([frameCount, framesPerSecond, await readFrame(2)]).toEqual([3, 5, "frame-2"]);
});

it("passes the web view's chunks to the job", async () => {
  const { writeChunk } = renderEncoder();
  await screen.root.props.writeChunk("chunk");
  expect(writeChunk).toHaveBeenCalledWith("chunk");
});

it.each(["contentProcessDidTerminate", "renderProcessGone"])("fails the job on %s", eventName => {
  const { onFinish } = renderEncoder();
  fireEvent(screen.root, eventName);
  expect(onFinish).toHaveBeenCalledWith("failed");
});

it("times out when the web view never loads", () => {
  const { onFinish } = renderEncoder();
  jest.advanceTimersByTime(20_000);
  expect(onFinish).toHaveBeenCalledWith("timedOut");
});

it("times out when the web view stops after a frame", async () => {
  const { onFinish } = renderEncoder();
  await screen.root.props.readFrame(0);
  jest.advanceTimersByTime(40_000);
  expect(onFinish).toHaveBeenCalledWith("timedOut");
});

it.each(["readFrame", "writeChunk"])("does not time out while the web view calls %s", async methodName => {
  const { onFinish } = renderEncoder();
  for (let index = 0; index < 10; index += 1) {
    await screen.root.props[methodName](index);
    jest.advanceTimersByTime(15_000);
  }
  expect(onFinish).not.toHaveBeenCalled();
});
