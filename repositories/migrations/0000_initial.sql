CREATE TABLE `board_elements` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sheet_id` text NOT NULL,
	`kind` text NOT NULL,
	`item_id` text,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	`parent_id` text,
	`group_id` text,
	`collapsed` integer NOT NULL,
	`order` real NOT NULL,
	`archived_at` text,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `board_elements_sheet` ON `board_elements` (`sheet_id`);--> statement-breakpoint
CREATE INDEX `board_elements_item` ON `board_elements` (`item_id`);--> statement-breakpoint
CREATE TABLE `companion_permissions` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`create_items` integer NOT NULL,
	`edit_items` integer NOT NULL,
	`delete_items` integer NOT NULL,
	`read_attachments` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `companion_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`input` text NOT NULL,
	`attachments` text NOT NULL,
	`state` text NOT NULL,
	`reply_text` text NOT NULL,
	`result_cards` text NOT NULL,
	`card_resolutions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `companion_requests_created` ON `companion_requests` (`created_at`);--> statement-breakpoint
CREATE TABLE `day_closes` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`date` text NOT NULL,
	`mood` integer NOT NULL,
	`note` text NOT NULL,
	`closed_at` text
);
--> statement-breakpoint
CREATE INDEX `day_closes_date` ON `day_closes` (`date`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`parent_id` text,
	`archived_at` text
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`status` text NOT NULL,
	`status_before_archive` text,
	`column_status_id` text,
	`priority` text NOT NULL,
	`due_at` text,
	`all_day` integer NOT NULL,
	`let_go_reason` text,
	`closed_at` text,
	`alarm_at` text,
	`tags` text NOT NULL,
	`linked_item_ids` text NOT NULL,
	`routine_rule` text,
	`routine_rule_history` text NOT NULL,
	`place` text,
	`photos` text NOT NULL,
	`body` text
);
--> statement-breakpoint
CREATE INDEX `items_due` ON `items` (`type`,`status`,`due_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_closed` ON `items` (`type`,`status`,`closed_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_updated` ON `items` (`type`,`status`,`updated_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_alarm` ON `items` (`alarm_at`) WHERE alarm_at is not null;--> statement-breakpoint
CREATE INDEX `items_deleted` ON `items` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`title` text NOT NULL,
	`theme_id` text NOT NULL,
	`photos` text NOT NULL,
	`content` text
);
--> statement-breakpoint
CREATE INDEX `pages_created` ON `pages` (`created_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`folder_id` text,
	`title` text NOT NULL,
	`color` text NOT NULL,
	`is_public` integer NOT NULL,
	`share_slug` text,
	`pending_transfer_to` text,
	`last_opened_at` text,
	`archived_at` text
);
--> statement-breakpoint
CREATE TABLE `record_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`kind` text NOT NULL,
	`order` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`date` text NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_date` ON `records` (`date`);--> statement-breakpoint
CREATE TABLE `retrospectives` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`status` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routine_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`item_id` text NOT NULL,
	`date` text NOT NULL,
	`done` integer NOT NULL,
	`skipped` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `routine_logs_item` ON `routine_logs` (`item_id`,`date`);--> statement-breakpoint
CREATE INDEX `routine_logs_date` ON `routine_logs` (`date`);--> statement-breakpoint
CREATE TABLE `sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`revision` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`order` real NOT NULL,
	`columns` text NOT NULL,
	`mode` text NOT NULL,
	`archived_at` text
);
--> statement-breakpoint
CREATE INDEX `sheets_project` ON `sheets` (`project_id`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`content_type` text NOT NULL,
	`byte_count` integer NOT NULL,
	`created_at` text NOT NULL,
	`upload_state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`operation` text NOT NULL,
	`base_revision` integer NOT NULL,
	`updated_at` text NOT NULL,
	`state` text NOT NULL,
	`rejection_message` text,
	`changed_fields` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_entity` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `search_entries` (
	`entity_id` text NOT NULL,
	`entity_type` text NOT NULL,
	`category` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_entries_entity` ON `search_entries` (`entity_id`,`entity_type`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	PRIMARY KEY(`entity_id`, `entity_type`)
);
