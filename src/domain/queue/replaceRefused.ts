import type { LogLedger } from '../ports/logStore';
import { writesOf } from './syncItem';

/**
 * Once a refused edit or submit has a later edit behind it, the later one takes its place and its base.
 * One still in doubt stays, since the server may have accepted it on the retry. Says whether it did so.
 */
export async function replaceRefused(ledger: LogLedger, logId: string): Promise<boolean> {
  const writes = writesOf(await ledger.itemsOf([logId]));
  const [head] = writes;
  const fixAt = writes.map(item => item.op).lastIndexOf('upsert');
  const fix = writes[fixAt];
  if (!head?.refused_fields || head.in_doubt || !fix || fix === head) {
    return false;
  }
  await ledger.updateItems([fix.id], { version: head.version, revision: head.revision, after: null });
  await ledger.removeItems(writes.slice(0, fixAt).map(item => item.id));
  return true;
}
