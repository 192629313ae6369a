import { millisecondsInHour } from "date-fns/constants";
import * as fc from "fast-check";

import { addCalendarDays } from "@/domain/calendar";
import {
  getNotificationBody,
  planNotifications
} from "@/domain/reminders/notificationPlan";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { listReminders } from "@/services/reminders/sources";

import { assertProperty } from "../support/property";
import { buildEntry, buildPlant, buildSoilBatch, buildTask } from "../support/records";
import { openSeededServices, openTestServices } from "../support/testDevice";

async function openDiaryWithTask(overrides = {}) {
  const services = await openSeededServices();
  await services.storage.write(({ tasks }) => tasks.save(buildTask(overrides)));
  return services;
}

test("concurrent and repeated runs schedule each notification once", async () => {
  const { device, reconciler } = await openDiaryWithTask();
  const schedule = jest.spyOn(device.notifier, "schedule");
  await Promise.all([reconciler.reconcile(), reconciler.reconcile()]);
  expect(schedule).toHaveBeenCalledTimes(3);
});

test("a run after a failed run repairs the schedule", async () => {
  const { device, reconciler } = await openDiaryWithTask();
  device.database.rejectInserts("notifications");
  await expect(reconciler.reconcile()).rejects.toThrow();

  device.database.sqlite.exec("DROP TRIGGER reject_notifications");
  await reconciler.reconcile();
  expect(device.notifier.pending).toHaveLength(3);
});

test("a change of time zone reschedules to the new local 09:00", async () => {
  const { device, reconciler } = await openDiaryWithTask();
  await reconciler.reconcile();
  setTimeZone("America/Los_Angeles");
  await reconciler.reconcile();
  expect(device.notifier.pending[0].at).toBe("2027-01-10T17:00:00.000Z");
});

test("permission is not requested while there are no reminders", async () => {
  const { device, reconciler } = await openTestServices();
  device.toggles.set("notificationsDenied", true);
  const requestPermission = jest.spyOn(device.notifier, "requestPermission");
  await reconciler.reconcile();
  expect(requestPermission).not.toHaveBeenCalled();
});

test("a denied permission is requested only once", async () => {
  const { device, reconciler } = await openDiaryWithTask();
  device.toggles.set("notificationsDenied", true);
  const requestPermission = jest.spyOn(device.notifier, "requestPermission");
  await reconciler.reconcile();
  expect(await reconciler.reconcile()).toEqual({ isBlocked: true });
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("the tasks of an archived grow's plants are silent", async () => {
  const { storage } = await openDiaryWithTask({ projectId: null, plantId: "lemon" });
  await storage.write(({ projects }) => projects.update("tent", { archived: true }));
  expect(await storage.read(listReminders)).toEqual([]);
});

test("a watering reminder counts from the last watering", async () => {
  const { storage } = await openDiaryWithTask({ kind: "watering", repeatDays: 3 });
  await storage.write(({ entries }) =>
    entries.save(buildEntry({ type: "water", at: "2027-01-05T20:00:00.000Z" }))
  );
  expect(await storage.read(listReminders)).toMatchObject([
    { dueAt: "2027-01-08T09:00:00.000Z" }
  ]);
});

test("for any sequence of diaries, the pending set equals the plan, is in the future and within the limit", async () => {
  const record = fc.record({
    dayOffset: fc.integer({ min: -20, max: 200 }),
    repeatDays: fc.option(fc.integer({ min: 1, max: 14 })),
    isSoil: fc.boolean()
  });
  const step = fc.record({
    records: fc.array(record, { maxLength: 60, size: "max" }),
    elapsedHours: fc.nat(200)
  });

  await assertProperty(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 3 }), async (steps) => {
      const {
        device: { clock, notifier },
        storage,
        reconciler
      } = await openSeededServices();
      for (const { records, elapsedHours } of steps) {
        clock.setTime(
          new Date(clock.getNow().getTime() + elapsedHours * millisecondsInHour)
        );
        await storage.write(async ({ tasks, soilBatches }) => {
          for (const [index, { dayOffset, repeatDays, isSoil }] of records.entries()) {
            const date = addCalendarDays("2027-01-07", dayOffset);
            if (isSoil)
              await soilBatches.save(
                buildSoilBatch({ id: `soil-${index}`, mixedDate: date })
              );
            else
              await tasks.save(
                buildTask({ id: `task-${index}`, dueDate: date, repeatDays })
              );
          }
        });
        await reconciler.reconcile();

        const now = clock.getNow().toISOString();
        const plan = planNotifications(
          await storage.read(listReminders),
          now,
          DEFAULT_SETTINGS.quietHours
        );
        expect(notifier.pending).toMatchObject(
          plan.map((notification) => ({
            at: notification.at,
            body: getNotificationBody(notification)
          }))
        );
        expect(notifier.pending.filter(({ at }) => at <= now)).toEqual([]);
        expect(notifier.pending.length).toBeLessThanOrEqual(60);
      }
    }),
    15
  );
});

test("a watering ends a watering reminder's snooze", async () => {
  const { storage } = await openDiaryWithTask({
    kind: "watering",
    repeatDays: 2,
    snooze: { from: "2027-01-10", to: "2027-01-20" }
  });
  await storage.write(({ entries }) =>
    entries.save(buildEntry({ type: "water", at: "2027-01-07T10:00:00.000Z" }))
  );
  expect(await storage.read(listReminders)).toMatchObject([
    { dueAt: "2027-01-09T09:00:00.000Z" }
  ]);
});

test("a grow's watering reminder stops when its last plant is harvested", async () => {
  const { storage } = await openDiaryWithTask({ kind: "watering", repeatDays: 2 });
  await storage.write(({ plants }) => plants.save(buildPlant({ drying: "2027-01-05" })));
  expect(await storage.read(listReminders)).toEqual([]);
});
