import type { BackendApi } from '../domain/ports/backendApi';
import type { LogStore } from '../domain/ports/logStore';
import type { DevicePlatform } from '../domain/ports/platform';
import type { LogPdfMaker, SyncControl } from '../domain/ports/syncControl';
import type { KnownAccount } from './database/settings';

/* Ports have no class to stand for them. Classes, such as `DeviceDatabase` and each use case, are their own tokens. */

/** tsyringe's symbol tokens carry no type; this one remembers what it resolves to. */
export type Token<Service> = symbol & { readonly resolvesTo?: Service };

export const PLATFORM: Token<DevicePlatform> = Symbol('DevicePlatform');

/* From here on, only in a signed-in user's container. */
export const ACCOUNT: Token<KnownAccount> = Symbol('Account');
export const BACKEND: Token<BackendApi> = Symbol('BackendApi');
export const LOG_STORE: Token<LogStore> = Symbol('LogStore');
export const SYNC: Token<SyncControl> = Symbol('SyncControl');
export const LOG_PDF_MAKER: Token<LogPdfMaker> = Symbol('LogPdfMaker');
