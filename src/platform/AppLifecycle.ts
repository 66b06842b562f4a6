export type LifecycleState = 'active' | 'inactive' | 'background';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
  /** The most recently subscribed `listener` consumes Android's Back button. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
  hideSplash(): Promise<void>;
}
