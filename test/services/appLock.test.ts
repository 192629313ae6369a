import { setImmediate as flushPromises } from "node:timers/promises";

import { openTestServices } from "../support/testDevice";

const LOCK_ON = { lockOn: true, lockTimeoutMin: 1 };
const LOCK_OFF = { lockOn: false, lockTimeoutMin: 1 };

let device;
let lock;

beforeEach(async () => {
  ({ device, lock } = await openTestServices());
});

async function answerPrompt(isAuthenticated) {
  await flushPromises();
  device.authenticator.pendingPrompt.answer(isAuthenticated);
  await flushPromises();
}

function leaveAndReturn({ wallSeconds, monotonicSeconds = 0 }) {
  lock.handleActivityChange("background");
  device.clock.setTime(new Date(device.clock.getNow().getTime() + wallSeconds * 1000));
  device.clock.getMonotonicMs = () => performance.now() + monotonicSeconds * 1000;
  lock.handleActivityChange("active");
}

test.each([
  ["only the database says on", LOCK_ON, JSON.stringify(LOCK_OFF)],
  ["only the secret store says on", LOCK_OFF, JSON.stringify(LOCK_ON)],
  ["the database is unreadable", null, JSON.stringify(LOCK_OFF)],
  ["the secret is malformed", LOCK_OFF, "{}"]
])("locks at launch when %s", async (_name, databaseSettings, secret) => {
  await device.secrets.writeSecret("lockSettings", secret);
  await lock.loadSettings(databaseSettings);
  await answerPrompt(false);
  expect(lock.getState().isLocked).toBe(true);
});

test("stays locked when the authenticator throws", async () => {
  device.authenticator.getEnrollment = () =>
    Promise.reject(new Error("Injected failure"));
  await lock.loadSettings(LOCK_ON);
  await flushPromises();
  expect(lock.getState().isLocked).toBe(true);
});

describe("after unlocking", () => {
  beforeEach(async () => {
    await lock.loadSettings(LOCK_ON);
    await answerPrompt(true);
  });

  test.each([
    [{ wallSeconds: 50, monotonicSeconds: 50 }, false],
    [{ wallSeconds: 120, monotonicSeconds: 1 }, true],
    [{ wallSeconds: 1, monotonicSeconds: 120 }, true],
    [{ wallSeconds: -5, monotonicSeconds: 1 }, true]
  ])("returning after %j sets isLocked to %s", (elapsed, expected) => {
    leaveAndReturn(elapsed);
    expect(lock.getState().isLocked).toBe(expected);
  });

  test("time inside the prompt does not count toward the timeout", async () => {
    void lock.changeSettings({ lockTimeoutMin: 0 });
    leaveAndReturn({ wallSeconds: 300 });
    await answerPrompt(true);
    expect(lock.getState()).toMatchObject({ isLocked: false, lockTimeoutMin: 0 });
  });

  test("the timeout starts when a prompt ends in the background", async () => {
    void lock.changeSettings(LOCK_OFF);
    lock.handleActivityChange("background");
    await answerPrompt(false);
    device.clock.setTime(new Date("2027-01-07T13:00"));
    lock.handleActivityChange("active");
    expect(lock.getState().isLocked).toBe(true);
  });

  test("a refused prompt leaves the settings unchanged", async () => {
    void lock.changeSettings(LOCK_OFF);
    await answerPrompt(false);
    expect(lock.getState().lockOn).toBe(true);
  });
});
