/** Something that sync did to a person's work and that they must be told. Kept until dismissed. */
export interface Notice {
  id: string;
  record_id: string;
  /** The new log that their work went to. */
  copy_id: string | null;
  title: string;
  message: string;
  /** What they had typed for a decision that could not apply. */
  typed: string | null;
  created_at: number;
}

export type NoticeText = Pick<Notice, 'title' | 'message'>;

export const EDIT_LOST: NoticeText = {
  title: 'This log was changed somewhere else',
  message:
    'That version stands. Yours is kept as a draft copy; check that it is not the same bore before you submit it.',
};
