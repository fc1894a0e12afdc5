CREATE TABLE `hidden_changes` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`change` text NOT NULL
);
