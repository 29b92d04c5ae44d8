import { DownloadIcon, Share2Icon, type Glyph } from '../../../components';
import type { Sharing } from '../../../domain/ports/platform';

export const SEND_GLYPHS: Record<Sharing['fileVerb'], Glyph> = { Download: DownloadIcon, Share: Share2Icon };
