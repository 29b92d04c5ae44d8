import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { v4 as randomUuid } from 'uuid';
import type { DevicePlatform } from '../../domain/ports/platform';
import { createPdfRenderer } from './phone/pdfRenderer';
import { createPhoneStorage } from './phone/phoneStorage';
import { shareSheet } from './phone/shareSheet';
import { foreground, watchNetwork } from './phone/signals';

function deviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPlatform(): DevicePlatform {
  return {
    ...createPhoneStorage(),
    deviceName: deviceName(),
    fixedServerUrl: null,
    // A release build's system blocks plain HTTP, which would look like a dead network for ever.
    allowsPlainHttp: __DEV__,
    clock: { now: (): number => Date.now() },
    ids: { uuid: (): string => randomUuid() },
    network: watchNetwork(),
    foreground,
    pdf: createPdfRenderer(),
    sharing: shareSheet,
    // A phone does not evict an app's files, and there is no tab to close.
    guardUnsentWork: (): void => undefined,
  };
}
