import { createServices } from "@/services";
import { loadDiary } from "@/services/startup";

import { createTestDevice } from "../support/testDevice";

test("photos without a database are not treated as a first run", async () => {
  const device = createTestDevice();
  await device.files.writeFile("photos/a.jpg", Buffer.from("photo"));
  expect(await loadDiary(createServices(device))).toMatchObject({ status: "missing" });
  expect(device.database.listRows("sqlite_master")).toEqual([]);
});

test("a first run clears the secrets of an earlier install", async () => {
  const services = createServices(createTestDevice());
  await services.device.secrets.writeSecret(
    "lockSettings",
    '{"lockOn":true,"lockTimeoutMin":1}'
  );
  await loadDiary(services);
  expect(services.lock.getState()).toMatchObject({ lockOn: false, isLocked: false });
});
