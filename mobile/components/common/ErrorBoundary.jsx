import { Component } from 'react';
import RecoveryView from './RecoveryView';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryView onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
