import type { Unsubscribe } from '../subscription';

export interface NetworkService {
  isOnline(): Promise<boolean>;
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}
