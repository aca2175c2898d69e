import { Component, type ReactNode } from 'react';

/** Shows `fallback` from the moment that drawing `children` throws, until it is mounted again. */
export class CrashBoundary extends Component<{ fallback: ReactNode; children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? this.props.fallback : this.props.children;
  }
}
