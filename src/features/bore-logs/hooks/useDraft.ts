import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { BoreLog } from '../../../domain/boreLog';
import type { LogContent } from '../../../domain/logContent';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';
import { LOG_STORE, PLATFORM, SYNC } from '../../../infrastructure/tokens';
import { Autosave } from '../application/Autosave';
import { FormStore } from '../application/FormStore';
import { SaveDraft } from '../application/SaveDraft';
import { formOf } from '../domain/logForm';

export interface Draft {
  editor: FormStore;
  autosave: Autosave;
}

/** Opens a form that saves itself. Only the first `log` and `content` count. */
export function useDraft(log: BoreLog | null, content: LogContent, onSavedAs: (logId: string) => void): Draft {
  const [saveDraft, logs, sync] = [useService(SaveDraft), useService(LOG_STORE), useService(SYNC)];
  const { foreground } = useService(PLATFORM);
  const [draft] = useState((): Draft => {
    const editor = new FormStore(formOf(content));
    return { editor, autosave: new Autosave(editor, saveDraft, logs, log) };
  });
  const { autosave } = draft;

  useEffect(() => {
    const stops = [autosave.watch(), foreground.subscribe(shown => shown || autosave.flush())];
    return () => {
      stops.forEach(stop => stop());
      autosave.flush().then(saved => {
        // With the screen gone, nobody could be told how another try went.
        saved || autosave.end();
        sync.sync();
      });
    };
  }, [autosave, foreground, sync]);

  useEffect(
    () => autosave.state.subscribe((now, before) => now.log && now.log.id !== before.log?.id && onSavedAs(now.log.id)),
    [autosave, onSavedAs],
  );
  return draft;
}

export interface DraftQueue {
  waiting: boolean;
  /** Why the server would not take the log. */
  refusal: string | null;
  /** Another device deleted it. */
  gone: boolean;
}

/** Follows what sync does to an open draft, and passes it on to the form. */
export function useDraftQueue({ editor, autosave }: Draft): DraftQueue {
  const logId = useStore(autosave.state, state => state.log?.id);
  const held = useHeldLog(logId ?? '', logId !== undefined).data;
  const items = held?.items ?? [];
  const refused = items.find(item => item.refused_fields);
  const [waiting, gone] = [items.length > 0, held !== undefined && !held.shown];
  const fields = refused?.refused_fields;
  // It changes when the queue fills or empties, and when a recheck rewrites the log.
  const oldestItemId = items[0]?.id;

  useEffect(() => {
    // If this read fails the form keeps its text, and the server judges it when it is sent.
    autosave.catchUp().catch(() => undefined);
  }, [autosave, held?.confirmed?.revision, held?.shown?.status, oldestItemId]);

  useEffect(() => {
    if (fields) {
      editor.refuse(fields);
    }
  }, [editor, fields]);
  return { waiting, gone, refusal: refused?.last_error ?? null };
}
