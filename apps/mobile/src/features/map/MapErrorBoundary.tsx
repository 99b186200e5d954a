import { Component, type PropsWithChildren, type ReactNode } from 'react';

type MapErrorBoundaryProps = PropsWithChildren<{ onError?: () => void }>;

/** Renders nothing once a map has thrown, so that the rest of the screen stays usable. */
export class MapErrorBoundary extends Component<MapErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
