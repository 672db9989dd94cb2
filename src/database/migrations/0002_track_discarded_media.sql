CREATE TABLE `discarded_media` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `media` ADD `is_local_only` integer DEFAULT false NOT NULL;