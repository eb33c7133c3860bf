import { Component } from 'react';
import ErrorScreen from './ErrorScreen';

/** Retry mounts the children again, which reloads the stored records. */
export default class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorScreen
        kind="renderError"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
