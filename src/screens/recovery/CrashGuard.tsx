import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

export class CrashGuard extends Component<{
  onCrash: (error: Error) => void;
  children: ReactNode;
}> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <RecoveryScreen
        cause="crashed"
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
