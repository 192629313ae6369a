import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";

import { Sheet } from "@/components/sheets/Sheet";

// The icon font loads asynchronously, after these synchronous tests have ended.
jest.mock("@/components/Icon", () => ({ Icon: () => null }));

function renderSheet({ isKeyboardVisible = true, inputHeight = 48 } = {}) {
  useKeyboardState.mockImplementation((selector) =>
    selector({ isVisible: isKeyboardVisible, target: 1 })
  );
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 400, 300, inputHeight)
  });
  render(
    <Portal.Host>
      <Sheet title="Form" onClose={jest.fn()}>
        <TextInput />
      </Sheet>
    </Portal.Host>
  );
  return screen.UNSAFE_getByType(ScrollView);
}

function resizeViewport(scrollView, height) {
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { width: 360, height } } });
}

test("an input below the shrunken viewport is scrolled into view", () => {
  const scrollView = renderSheet();
  resizeViewport(scrollView, 200);
  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
    y: 280,
    animated: false
  });
});

test("an input taller than the viewport keeps its top in view", () => {
  const scrollView = renderSheet({ inputHeight: 300 });
  resizeViewport(scrollView, 200);
  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
    y: 400,
    animated: false
  });
});

test("a visible input causes no scrolling", () => {
  const scrollView = renderSheet();
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 350 } } });
  resizeViewport(scrollView, 200);
  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});

test("a resize without the keyboard causes no scrolling", () => {
  const scrollView = renderSheet({ isKeyboardVisible: false });
  resizeViewport(scrollView, 200);
  expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
});
