export * from './InMemoryBackend';
export * from './TestDevice';
export * from './World';
