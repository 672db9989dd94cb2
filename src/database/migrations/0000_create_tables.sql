CREATE TABLE `addenda` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`report_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`signed_at` text NOT NULL,
	`needs_pdf` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `addenda_by_report` ON `addenda` (`report_id`,`signed_at`);--> statement-breakpoint
CREATE INDEX `addenda_by_vehicle` ON `addenda` (`vehicle_id`,`signed_at`);--> statement-breakpoint
CREATE INDEX `addenda_by_pdf_need` ON `addenda` (`needs_pdf`);--> statement-breakpoint
CREATE TABLE `branding` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `equipment_items` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	`search_name` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `equipment_items_by_vehicle` ON `equipment_items` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `rentals` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	`renter_id` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`status` text,
	`due_at` text,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rentals_by_status` ON `rentals` (`status`,`due_at`,`start_at`);--> statement-breakpoint
CREATE INDEX `rentals_by_due_time` ON `rentals` (`due_at`);--> statement-breakpoint
CREATE INDEX `rentals_by_vehicle` ON `rentals` (`vehicle_id`,`status`,`due_at`);--> statement-breakpoint
CREATE INDEX `rentals_by_renter` ON `rentals` (`renter_id`,`status`);--> statement-breakpoint
CREATE TABLE `renters` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`search_name` text NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `renters_by_name` ON `renters` (`search_name`,`id`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`sort_key` integer NOT NULL,
	`rental_id` text NOT NULL,
	`vehicle_id` text,
	`renter_id` text,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`local_date` text NOT NULL,
	`signed_at` text,
	`effective_at` text,
	`odometer_km` integer,
	`needs_pdf` integer NOT NULL,
	`needs_sending` integer NOT NULL,
	`summary` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_by_sort_key` ON `reports` (`sort_key`);--> statement-breakpoint
CREATE INDEX `reports_by_rental` ON `reports` (`rental_id`,`signed_at`);--> statement-breakpoint
CREATE INDEX `reports_by_status` ON `reports` (`status`,`deleted`,`sort_key`);--> statement-breakpoint
CREATE INDEX `reports_by_vehicle` ON `reports` (`vehicle_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `reports_by_vehicle_signing` ON `reports` (`vehicle_id`,`effective_at`,`signed_at`,`type`,`id`);--> statement-breakpoint
CREATE INDEX `reports_by_vehicle_odometer` ON `reports` (`vehicle_id`,`odometer_km`);--> statement-breakpoint
CREATE INDEX `reports_by_renter` ON `reports` (`renter_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `reports_by_pdf_need` ON `reports` (`needs_pdf`);--> statement-breakpoint
CREATE INDEX `reports_by_sending_need` ON `reports` (`needs_sending`,`sort_key`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`archived` integer NOT NULL,
	`odometer_km` integer NOT NULL,
	`qr_token` text NOT NULL,
	`search_name` text NOT NULL,
	`search_plate` text NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vehicles_by_name` ON `vehicles` (`archived`,`search_name`,`id`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	`order` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `zones_by_vehicle` ON `zones` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `addendum_drafts` (
	`report_id` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`local_path` text,
	`remote_key` text,
	`mime` text NOT NULL,
	`sha256` text NOT NULL,
	`byte_count` integer NOT NULL,
	`upload_state` text NOT NULL,
	`uploaded_at` text,
	`owner_id` text
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`record_id` text PRIMARY KEY NOT NULL,
	`received_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_ops` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`state` text NOT NULL,
	`attempts` integer NOT NULL,
	`next_attempt_at` text,
	`last_error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_ops_by_id` ON `sync_ops` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `sync_ops_by_entity` ON `sync_ops` (`entity`,`entity_id`);