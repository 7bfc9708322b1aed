import { fireEvent, render, screen } from "@testing-library/react-native";

import { WebViewVideoEncoder } from "../WebViewVideoEncoder";

// Babel replaces a DOM component with this web view. e2e/flows/photos.spec.ts runs the code inside it.
jest.mock("expo/dom/internal", () => ({
  WebView: ({ dom, ...props }) => jest.requireActual("react").createElement("WebView", { ...props, ...dom }),
}));

it("passes the job to the web view", () => {
  const job = { frameCount: 3, framesPerSecond: 5, readFrame: jest.fn(), writeChunk: jest.fn() };
  render(<WebViewVideoEncoder {...job} onFinish={jest.fn()} />);
  expect(screen.root.props).toMatchObject(job);
});

it.each(["contentProcessDidTerminate", "renderProcessGone"])("fails the job on %s", eventName => {
  const onFinish = jest.fn();
  render(<WebViewVideoEncoder frameCount={3} framesPerSecond={5} onFinish={onFinish} />);
  fireEvent(screen.root, eventName);
  expect(onFinish).toHaveBeenCalledWith("failed");
});
