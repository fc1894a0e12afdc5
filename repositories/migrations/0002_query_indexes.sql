DROP INDEX `routine_logs_item`;--> statement-breakpoint
CREATE INDEX `routine_logs_item` ON `routine_logs` (`item_id`,`date`,`done`,`skipped`,`deleted_at`);--> statement-breakpoint
ALTER TABLE `search_entries` ADD `status` text;--> statement-breakpoint
CREATE INDEX `items_tags` ON `items` (`tags`) WHERE deleted_at is null and tags <> '[]';--> statement-breakpoint
CREATE INDEX `items_links` ON `items` (`linked_item_ids`) WHERE linked_item_ids <> '[]';--> statement-breakpoint
UPDATE `search_entries` SET `status` = (SELECT `status` FROM `items` WHERE `items`.`id` = `entity_id`) WHERE `entity_type` = 'item';
