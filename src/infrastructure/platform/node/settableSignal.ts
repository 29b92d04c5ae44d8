import type { Signal, Unsubscribe } from '../../../domain/ports/platform';

export interface SettableSignal extends Signal {
  set(on: boolean): void;
}

export function createSettableSignal(initial: boolean): SettableSignal {
  const listeners = new Set<(on: boolean) => void>();
  let current = initial;
  return {
    isOn: (): boolean => current,
    subscribe(listener: (on: boolean) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(on: boolean): void {
      if (on === current) return;
      current = on;
      listeners.forEach(listener => listener(on));
    },
  };
}
