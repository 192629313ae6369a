import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Device } from "@/device";

/** Each screen's modules are transformed on first use, which is slow on a cold cache. */
const FIND_OPTIONS = { timeout: 60_000 };

beforeEach(() => jest.useFakeTimers());

export function renderApp(device: Device) {
  render(<App device={device} />);
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text, {}, FIND_OPTIONS))[0]).toBeOnTheScreen();
}

/** Presses the last element with each text, which belongs to the topmost sheet. */
export async function pressText(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    const elements = await screen.findAllByText(text, {}, FIND_OPTIONS);
    await act(async () => fireEvent.press(elements.at(-1)));
  }
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, FIND_OPTIONS), text);
}

export async function passPrompt({ authenticator }) {
  await expectText("Unlock");
  await act(async () => authenticator.pendingPrompt.answer(true));
}
