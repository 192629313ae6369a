import { screen } from "@testing-library/react-native";

import { buildTask } from "../support/records";
import { expectText, passPrompt, renderApp } from "../support/renderApp";
import { openSeededServices } from "../support/testDevice";

test("the notification that launched a locked app opens its record after the unlock", async () => {
  const { device, storage } = await openSeededServices();
  await storage.write(async ({ settings, tasks }) => {
    await settings.update({ lockOn: true, lastTab: "Lab" });
    await tasks.save(buildTask());
  });
  const launchTaps = [{ kind: "task", id: "task" }];
  device.notifier.subscribeToTaps = (listener) => launchTaps.splice(0).forEach(listener);
  renderApp(device);

  await expectText("Unlock");
  expect(screen.queryByText(/Inspect|Tent/, { includeHiddenElements: true })).toBeNull();
  await passPrompt(device);
  await expectText("Snooze");
});
