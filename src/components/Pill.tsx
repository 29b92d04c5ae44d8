import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LogStatus } from '../domain/boreLog';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { ArchiveIcon, CircleCheckIcon, CircleXIcon, CloudUploadIcon, PencilIcon, SendIcon } from './icons';
import { inkOn, TINTS, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Pill({ label, tone = 'neutral', glyph }: PillProps): ReactElement {
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${TINTS[tone]}`}>
      {glyph && <Icon glyph={glyph} ink={inkOn(tone)} size={14} />}
      <AppText variant="label" ink={inkOn(tone)} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

const STATUS_LOOKS: Record<LogStatus, Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral', glyph: PencilIcon },
  submitted: { tone: 'info', glyph: SendIcon },
  approved: { tone: 'success', glyph: CircleCheckIcon },
  rejected: { tone: 'danger', glyph: CircleXIcon },
  archived: { tone: 'neutral', glyph: ArchiveIcon },
};

/** `waiting`: the server has not yet confirmed this device's writes to the log. */
export function StatusPill({ status, waiting }: { status: LogStatus; waiting?: boolean }): ReactElement {
  return waiting ? (
    <Pill label={`${status} (pending)`} tone="warning" glyph={CloudUploadIcon} />
  ) : (
    <Pill label={status} {...STATUS_LOOKS[status]} />
  );
}
