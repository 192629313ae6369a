import { Component, type PropsWithChildren, type ReactNode } from "react";

import { FullScreenMessage } from "./FullScreenMessage";

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FullScreenMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Cloche couldn't draw this screen. Everything you saved is still here."
        action={{
          label: "Start again",
          onPress: () => this.setState({ hasCrashed: false })
        }}
      />
    );
  }
}
