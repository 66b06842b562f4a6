import type {
  AppLifecycle,
  LifecycleState,
  Unsubscribe,
} from '../../src/platform/AppLifecycle';

export class FakeLifecycle implements AppLifecycle {
  isSplashHidden = false;
  private state: LifecycleState = 'active';
  private readonly stateListeners = new Set<(state: LifecycleState) => void>();
  private readonly backListeners = new Set<() => void>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  subscribeToBackPress(listener: () => void): Unsubscribe {
    this.backListeners.add(listener);
    return () => this.backListeners.delete(listener);
  }

  async hideSplash(): Promise<void> {
    this.isSplashHidden = true;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    for (const listener of [...this.stateListeners]) {
      listener(state);
    }
  }

  /** Returns false if no listener consumed the press, which leaves it to the navigator. */
  pressBack(): boolean {
    const listener = [...this.backListeners].pop();
    listener?.();
    return listener !== undefined;
  }
}
