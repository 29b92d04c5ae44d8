import type { ReactElement } from 'react';
import { CircleXIcon, LockIcon, Pill, TriangleAlertIcon } from '../../../components';

export const DEACTIVATED: ReactElement = <Pill label="Deactivated" glyph={CircleXIcon} />;
export const DISABLED: ReactElement = <Pill label="Disabled" tone="danger" glyph={CircleXIcon} />;
export const CLOSED: ReactElement = <Pill label="Closed" glyph={LockIcon} />;
export const NO_SUPERVISOR: ReactElement = <Pill label="No supervisor" tone="warning" glyph={TriangleAlertIcon} />;
