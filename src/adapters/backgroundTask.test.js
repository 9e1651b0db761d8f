import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import backgroundTask from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "Success", Failed: "Failed" },
  registerTaskAsync: jest.fn(),
}));

test.each([
  [true, "Success"],
  [false, "Failed"],
])("reports the task result %s as %s", async (isSuccessful, expected) => {
  backgroundTask.defineTask(async () => isSuccessful);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(expected);
});

test("schedules the defined task every 15 minutes", () => {
  backgroundTask.defineTask(jest.fn());

  backgroundTask.scheduleTask();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
