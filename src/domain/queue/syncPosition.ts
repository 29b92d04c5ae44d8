export interface SyncPosition {
  epoch: string;
  cursor: string;
  /** False until a first sync, or the one after a server restore, has reached its last page. */
  complete: boolean;
  /** About how many logs are still to come. */
  remaining: number;
  /** The server was restored, and nothing is pushed until this device's logs are checked against it. */
  rechecking: boolean;
}
