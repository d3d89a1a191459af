import { Component, type PropsWithChildren, type ReactNode } from "react";
import type { Logger } from "@/services/ports/system";
import { RecoveryScreen } from "./RecoveryScreen";

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{ logger: Logger }>,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError("Rendering failed", error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onReload={() => this.setState({ hasError: false })} />;
  }
}
