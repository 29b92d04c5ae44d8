import { useMemo, useState } from 'react';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useAction } from '../../../infrastructure/react/useAction';
import type { FormProgress } from '../../../infrastructure/react/useCheckedForm';
import { assignCrew } from '../application/consoleCalls';
import { candidatesFor, crewAfter, type CrewMember, type CrewTicks } from '../domain/staffing';
import { useServerWrite } from '../../../infrastructure/react/useServerWrite';

interface CrewPicker extends FormProgress {
  candidates: CrewMember[];
  isOn: (userId: string) => boolean;
  toggle: (userId: string) => void;
}

export function useCrewPicker(orderId: string): CrewPicker {
  const { roster } = useSignedIn();
  const send = useServerWrite();
  const [ticks, setTicks] = useState<CrewTicks>({});
  const candidates = useMemo(() => candidatesFor(roster, orderId), [roster, orderId]);
  const isOn = (userId: string): boolean => ticks[userId] ?? roster.isAssigned(userId, orderId);
  const { run, busy, problem } = useAction(async () => {
    await send(assignCrew(orderId, crewAfter(roster, orderId, ticks)));
    // Ticks made during the save are still to be sent.
    setTicks(now => Object.fromEntries(Object.entries(now).filter(([userId, on]) => on !== ticks[userId])));
  });
  return {
    candidates,
    isOn,
    toggle: userId => setTicks({ ...ticks, [userId]: !isOn(userId) }),
    dirty: candidates.some(({ id }) => isOn(id) !== roster.isAssigned(id, orderId)),
    submit: run,
    busy,
    problem,
  };
}
