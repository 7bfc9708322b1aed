export function createFakeHomeWidget() {
  const homeWidget = {
    timeline: [],
    setTimeline: async entries => void (homeWidget.timeline = entries),
    clearTimeline: async () => void (homeWidget.timeline = []),
  };
  return homeWidget;
}
