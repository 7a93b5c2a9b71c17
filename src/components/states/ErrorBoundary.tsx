import {Component} from 'react';
import type {ReactNode} from 'react';

import {CrashScreen} from './CrashScreen';

interface State {
  hasError: boolean;
}

/** Replaces `children` after a render error. Restart mounts them again. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
