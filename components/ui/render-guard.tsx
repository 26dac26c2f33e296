import { Component, type ReactNode } from "react";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Screen, ScrollBody } from "./screen";

interface RenderGuardState {
  hasFailed: boolean;
}

/** Catches a render error. Trying again remounts the children, which resets navigation. */
export class RenderGuard extends Component<{ children: ReactNode }, RenderGuardState> {
  override state: RenderGuardState = { hasFailed: false };

  static getDerivedStateFromError(): RenderGuardState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="bug"
            tone="critical"
            title="This screen could not be shown"
            message="Monitoring has stopped. Your saved servers are not affected."
          >
            <Button
              label="Back to servers"
              variant="primary"
              onPress={() => this.setState({ hasFailed: false })}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
}
