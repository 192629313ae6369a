import { addCalendarDays } from "@/domain/calendar";
import {
  getNotificationBody,
  planNotifications
} from "@/domain/reminders/notificationPlan";
import { toAllDayDueTime } from "@/domain/reminders/reminder";
import { DEFAULT_SETTINGS } from "@/domain/settings";

const NOW = "2027-01-07T12:00:00.000Z";

function buildDateReminder(date, overrides = {}) {
  return {
    ...toAllDayDueTime(date),
    kind: "task",
    id: date,
    title: "",
    detail: "",
    isRepeating: false,
    ...overrides
  };
}

function buildTimedReminder(localTime) {
  return buildDateReminder("2027-01-01", {
    id: localTime,
    dueAt: new Date(localTime).toISOString(),
    isAllDay: false,
    isRepeating: true
  });
}

function planAt(reminders, now = NOW) {
  return planNotifications(reminders, now, DEFAULT_SETTINGS.quietHours);
}

test("09:00 stays 09:00 across a daylight saving change", () => {
  setTimeZone("Europe/Berlin");
  expect(planAt([buildDateReminder("2027-10-30")]).map(({ at }) => at)).toEqual([
    "2027-10-30T07:00:00.000Z",
    "2027-10-31T08:00:00.000Z",
    "2027-11-01T08:00:00.000Z"
  ]);
});

test("an overdue reminder is followed up the next morning", () => {
  expect(planAt([buildDateReminder("2026-12-01")])[0].at).toBe(
    "2027-01-08T09:00:00.000Z"
  );
});

test("reminders a few minutes apart share one notification at the later time", () => {
  const [notification] = planAt([
    buildTimedReminder("2027-01-07T20:00"),
    buildTimedReminder("2027-01-07T20:06")
  ]);
  expect([notification.at, getNotificationBody(notification)]).toEqual([
    "2027-01-07T20:06:00.000Z",
    "2 things are due"
  ]);
});

test("merging does not delay a 09:00 reminder", () => {
  expect(
    planAt([buildDateReminder("2027-01-08"), buildTimedReminder("2027-01-08T09:05")])[0]
      .at
  ).toBe("2027-01-08T09:00:00.000Z");
});

test.each([
  ["2027-01-07T21:59", "2027-01-07T21:59"],
  ["2027-01-07T22:00", "2027-01-08T07:00"],
  ["2027-01-08T03:00", "2027-01-08T07:00"],
  ["2027-01-08T07:00", "2027-01-08T07:00"]
])("with quiet hours, %s fires at %s", (dueTime, expected) => {
  expect(planAt([buildTimedReminder(dueTime)])[0].at).toBe(
    new Date(expected).toISOString()
  );
});

test("a distant one-off date is kept ahead of sooner repeats", () => {
  const repeats = Array.from({ length: 90 }, (_, index) =>
    buildDateReminder(addCalendarDays("2027-01-08", index), { isRepeating: true })
  );
  const plan = planAt([...repeats, buildDateReminder("2027-12-01")]);
  expect(plan).toHaveLength(60);
  expect(plan.at(-1).at).toBe("2027-12-01T09:00:00.000Z");
});
