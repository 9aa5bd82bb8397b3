export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can jump in either direction. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin. It never decreases, and stops in device sleep. */
  getMonotonicMs(): number;
}
