import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

// React Native's preset replaces AppState with a mock that never speaks.
jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export const appState = {
  set(status: AppStateStatus) {
    AppState.currentState = status;
    listeners.forEach(listener => listener(status));
  },
  reset() {
    listeners.clear();
    AppState.currentState = 'active';
  },
};
