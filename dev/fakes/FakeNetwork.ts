import type { Network } from '@/platform/services';

export class FakeNetwork implements Network {
  hasConnection = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  /** Also notifies the listeners. To lose the event, assign `hasConnection` instead. */
  setConnected(isConnected: boolean): void {
    this.hasConnection = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }

  isConnected(): Promise<boolean> {
    return Promise.resolve(this.hasConnection);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
