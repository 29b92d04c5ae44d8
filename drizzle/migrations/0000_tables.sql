CREATE TABLE `assignments` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role_on_order` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assignments_by_user` ON `assignments` (`user_id`,`work_order_id`);--> statement-breakpoint
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `confirmed_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text,
	`author_id` text NOT NULL,
	`approver_id` text,
	`status` text NOT NULL,
	`log_date` text,
	`drilled_hundredths` integer,
	`installed_hundredths` integer,
	`span_from` integer,
	`span_to` integer,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`submitted_at` text,
	`updated_at` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `logs_for_production` ON `confirmed_logs` (`status`,`log_date`,`author_id`,`approver_id`,`work_order_id`,`drilled_hundredths`,`installed_hundredths`);--> statement-breakpoint
CREATE INDEX `logs_by_order` ON `confirmed_logs` (`work_order_id`,`status`,`log_date`,`drilled_hundredths`,`installed_hundredths`,`updated_at`,`version`);--> statement-breakpoint
CREATE INDEX `logs_by_author` ON `confirmed_logs` (`author_id`,`status`,`log_date`);--> statement-breakpoint
CREATE INDEX `logs_to_review` ON `confirmed_logs` (`status`,`work_order_id`,`submitted_at`,`id`,`log_date`) WHERE status = 'submitted';--> statement-breakpoint
CREATE TABLE `corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`bore_log_id` text NOT NULL,
	`version` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `corrections_by_log` ON `corrections` (`bore_log_id`,`version`);--> statement-breakpoint
CREATE TABLE `divisions` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logs_to_recheck` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`copy_id` text,
	`title` text NOT NULL,
	`message` text NOT NULL,
	`typed` text,
	`created_at` integer NOT NULL,
	`dismissed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notices_by_record` ON `notices` (`record_id`);--> statement-breakpoint
CREATE TABLE `order_tallies` (
	`work_order_id` text NOT NULL,
	`status` text NOT NULL,
	`logs` integer NOT NULL,
	`drilled` integer NOT NULL,
	`installed` integer NOT NULL,
	PRIMARY KEY(`work_order_id`, `status`)
);
--> statement-breakpoint
CREATE TABLE `pdf_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`bore_log_id` text NOT NULL,
	`version` integer NOT NULL,
	`storage_key` text NOT NULL,
	`generated_at` text NOT NULL,
	`generated_by` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pdfs_by_log` ON `pdf_documents` (`bore_log_id`,`version`);--> statement-breakpoint
CREATE TABLE `pdf_files` (
	`id` text PRIMARY KEY NOT NULL,
	`bytes` blob NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `pdf_documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `sync_items` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`version` integer NOT NULL,
	`revision` integer,
	`after` text,
	`state` text NOT NULL,
	`attempts` integer NOT NULL,
	`last_error` text,
	`next_try_at` integer NOT NULL,
	`frozen` integer NOT NULL,
	`in_doubt` integer NOT NULL,
	`refused_fields` text,
	`created_at` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_items_id_unique` ON `sync_items` (`id`);--> statement-breakpoint
CREATE INDEX `items_by_record` ON `sync_items` (`record_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`full_name` text NOT NULL,
	`role` text NOT NULL,
	`division_id` text,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `work_orders` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`job_name` text NOT NULL,
	`company_id` text NOT NULL,
	`division_id` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `working_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text,
	`author_id` text NOT NULL,
	`approver_id` text,
	`status` text NOT NULL,
	`log_date` text,
	`drilled_hundredths` integer,
	`installed_hundredths` integer,
	`span_from` integer,
	`span_to` integer,
	`version` integer NOT NULL,
	`revision` integer NOT NULL,
	`submitted_at` text,
	`updated_at` text NOT NULL,
	`record` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL
);
