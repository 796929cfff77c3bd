export interface NetworkStatus {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
