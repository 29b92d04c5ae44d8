import { useState } from 'react';
import { mayDo, type LogAction } from '../../../domain/permissions';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { SYNC } from '../../../infrastructure/tokens';
import { DecideLog, type Decision } from '../application/DecideLog';
import { missedSince, type Missed, type Reading } from '../domain/reading';

export interface Review {
  may: (action: LogAction) => boolean;
  decide: Action<[Decision]>;
  /** What an approval will carry. */
  signature: string | null;
  sign: (path: string | null) => void;
  /** The reader has made a decision on this visit. */
  decided: boolean;
  /** The decision that a sheet is asking about. */
  asking: 'reject' | 'archive' | null;
  ask: (about: Review['asking']) => void;
  /** Set from when the log changes under the reader until they acknowledge it. Decisions wait for that. */
  missed: Missed | null;
  acknowledge: () => void;
}

export function useReview(reading: Reading, onDecided: () => void): Review {
  const { me, roster } = useSignedIn();
  const decideLog = useService(DecideLog);
  const sync = useService(SYNC);
  const [decided, setDecided] = useState(false);
  const [signature, sign] = useState<string | null>(null);
  const [asking, setAsking] = useState<Review['asking']>(null);
  const [seen, setSeen] = useState(reading);
  const missed = missedSince(seen, reading, me.id);
  if (!missed && seen !== reading) {
    setSeen(reading);
  }
  const decide = useAction(async (decision: Decision) => {
    await decideLog.run(reading.log, decision);
    setAsking(null);
    setDecided(true);
    onDecided();
    sync.sync();
  });
  return {
    may: action => mayDo(roster.actorOn(me, reading.log.work_order_id), action, reading.log),
    decide,
    signature,
    sign,
    decided,
    asking,
    ask: about => {
      decide.clear();
      setAsking(about);
    },
    missed,
    acknowledge: () => setSeen(reading),
  };
}
