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
--> statement-breakpoint
CREATE TRIGGER tally_new_log AFTER INSERT ON confirmed_logs
BEGIN
  INSERT INTO order_tallies (work_order_id, status, logs, drilled, installed)
  SELECT new.work_order_id, new.status, 1, ifnull(new.drilled_hundredths, 0), ifnull(new.installed_hundredths, 0)
  WHERE new.status IN ('approved', 'archived') AND new.work_order_id IS NOT NULL
  ON CONFLICT (work_order_id, status) DO UPDATE
  SET logs = logs + 1, drilled = drilled + excluded.drilled, installed = installed + excluded.installed;
END;
--> statement-breakpoint
CREATE TRIGGER tally_changed_log AFTER UPDATE ON confirmed_logs
BEGIN
  UPDATE order_tallies SET logs = logs - 1, drilled = drilled - ifnull(old.drilled_hundredths, 0),
    installed = installed - ifnull(old.installed_hundredths, 0)
  WHERE work_order_id = old.work_order_id AND status = old.status;
  INSERT INTO order_tallies (work_order_id, status, logs, drilled, installed)
  SELECT new.work_order_id, new.status, 1, ifnull(new.drilled_hundredths, 0), ifnull(new.installed_hundredths, 0)
  WHERE new.status IN ('approved', 'archived') AND new.work_order_id IS NOT NULL
  ON CONFLICT (work_order_id, status) DO UPDATE
  SET logs = logs + 1, drilled = drilled + excluded.drilled, installed = installed + excluded.installed;
END;
--> statement-breakpoint
CREATE TRIGGER tally_removed_log AFTER DELETE ON confirmed_logs
BEGIN
  UPDATE order_tallies SET logs = logs - 1, drilled = drilled - ifnull(old.drilled_hundredths, 0),
    installed = installed - ifnull(old.installed_hundredths, 0)
  WHERE work_order_id = old.work_order_id AND status = old.status;
END;
