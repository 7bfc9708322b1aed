import { setImmediate as flushPromises } from "node:timers/promises";

import { ConnectionError } from "../../services";
import { createTaskRunner } from "../accountTask";

function createRunner(run) {
  const reportError = jest.fn();
  return { reportError, runner: createTaskRunner({ crashReporter: { reportError } }, run) };
}

test("requests made in one event are merged into one run", async () => {
  const run = jest.fn();
  const { runner } = createRunner(run);
  runner.scheduleRun();
  runner.scheduleRun();
  await flushPromises();
  expect(run).toHaveBeenCalledTimes(1);
});

test("a request made during a run starts after that run ends", async () => {
  const events = [];
  const { runner } = createRunner(async () => {
    if (events.push("start") === 1) runner.scheduleRun();
    await Promise.resolve();
    events.push("end");
  });
  runner.scheduleRun();
  await flushPromises();
  expect(events).toEqual(["start", "end", "start", "end"]);
});

test("a failure is reported instead of thrown", async () => {
  const error = new Error("Task failed");
  const { reportError, runner } = createRunner(() => Promise.reject(error));
  runner.scheduleRun();
  await flushPromises();
  expect(reportError).toHaveBeenCalledWith(error);
});

test("a missing connection is not reported", async () => {
  const { reportError, runner } = createRunner(() => Promise.reject(new ConnectionError()));
  runner.scheduleRun();
  await flushPromises();
  expect(reportError).not.toHaveBeenCalled();
});

test("stopping cancels a scheduled run", async () => {
  const run = jest.fn();
  const { runner } = createRunner(run);
  runner.scheduleRun();
  runner.stop();
  await flushPromises();
  expect(run).not.toHaveBeenCalled();
});
