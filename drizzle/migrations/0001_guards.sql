CREATE VIEW shown_logs AS
SELECT id, work_order_id, author_id, approver_id, status, log_date, drilled_hundredths, installed_hundredths,
  span_from, span_to, version, revision, submitted_at, updated_at, record, 1 AS waiting
FROM working_logs WHERE NOT deleted
UNION ALL
SELECT id, work_order_id, author_id, approver_id, status, log_date, drilled_hundredths, installed_hundredths,
  span_from, span_to, version, revision, submitted_at, updated_at, record, 0 AS waiting
FROM confirmed_logs WHERE id NOT IN (SELECT id FROM working_logs);
--> statement-breakpoint
-- The delete lock. Triggers rather than foreign keys, since no pragma switches a trigger off.
CREATE TRIGGER lock_waiting_row BEFORE DELETE ON working_logs
WHEN EXISTS (SELECT 1 FROM sync_items WHERE record_id = old.id AND op <> 'pdf')
BEGIN SELECT RAISE(ABORT, 'Waiting to sync — cannot delete'); END;
--> statement-breakpoint
CREATE TRIGGER lock_waiting_row_from_hiding BEFORE UPDATE OF id, deleted ON working_logs
WHEN (new.deleted OR new.id <> old.id) AND EXISTS (SELECT 1 FROM sync_items WHERE record_id = old.id)
BEGIN SELECT RAISE(ABORT, 'Waiting to sync — cannot delete'); END;
--> statement-breakpoint
CREATE TRIGGER lock_waiting_row_from_replacing BEFORE INSERT ON working_logs
WHEN new.deleted AND EXISTS (SELECT 1 FROM sync_items WHERE record_id = new.id)
BEGIN SELECT RAISE(ABORT, 'Waiting to sync — cannot delete'); END;
--> statement-breakpoint
CREATE TRIGGER lock_delete_item BEFORE INSERT ON sync_items
WHEN new.op = 'delete' AND EXISTS (SELECT 1 FROM sync_items WHERE record_id = new.record_id)
BEGIN SELECT RAISE(ABORT, 'Waiting to sync — cannot delete'); END;
--> statement-breakpoint
CREATE TRIGGER delete_drafts_only BEFORE INSERT ON working_logs
WHEN new.deleted AND new.status <> 'draft'
BEGIN SELECT RAISE(ABORT, 'Only a draft can be deleted'); END;
--> statement-breakpoint
CREATE TRIGGER queued_write_has_its_log BEFORE INSERT ON sync_items
WHEN new.op <> 'pdf' AND NOT EXISTS (SELECT 1 FROM working_logs WHERE id = new.record_id)
BEGIN SELECT RAISE(ABORT, 'A queued write needs its working copy'); END;
--> statement-breakpoint
CREATE TRIGGER sent_payload_is_frozen BEFORE UPDATE OF payload, frozen ON sync_items
WHEN old.frozen AND (new.payload <> old.payload OR NOT new.frozen)
BEGIN SELECT RAISE(ABORT, 'A write that was handed to the network cannot change'); END;
