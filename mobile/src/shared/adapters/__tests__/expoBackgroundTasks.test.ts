import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { expoBackgroundTasks } from "../expoBackgroundTasks";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

test.each([
  ["resolves", "Success", () => Promise.resolve()],
  ["rejects", "Failed", () => Promise.reject(new Error("offline"))],
])("a task that %s reports %s to the system", async (_, resultName, runTask) => {
  expoBackgroundTasks.defineTask("task", runTask);
  const [taskName, executeTask] = defineTask.mock.lastCall;
  expect([taskName, await executeTask()]).toEqual(["task", BackgroundTaskResult[resultName]]);
});

test("registering asks for a run at most every 30 minutes", async () => {
  await expoBackgroundTasks.setTaskRegistered("task", true);
  expect(registerTaskAsync).toHaveBeenCalledWith("task", { minimumInterval: 30 });
});

test("unregistering removes the task", async () => {
  await expoBackgroundTasks.setTaskRegistered("task", false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith("task");
});
