CREATE TABLE `boards` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`length_in` real,
	`retired` integer NOT NULL,
	`deleted` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`created_at` text NOT NULL,
	`session_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imported_records` (
	`batch_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`fingerprint` text,
	PRIMARY KEY(`batch_id`, `entity`, `entity_id`)
);
--> statement-breakpoint
CREATE INDEX `imported_records_fingerprint` ON `imported_records` (`fingerprint`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`kind` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`duration_s` real,
	`edited_from_id` text,
	`photo_edit` text,
	`created_at` text NOT NULL,
	`local_path` text,
	`thumbnail_path` text,
	`upload_state` text NOT NULL,
	`upload_attempt_count` integer DEFAULT 0 NOT NULL,
	`next_upload_at` text,
	`upload_error_code` text
);
--> statement-breakpoint
CREATE INDEX `media_session` ON `media` (`session_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `media_edited_from` ON `media` (`edited_from_id`) WHERE edited_from_id is not null;--> statement-breakpoint
CREATE INDEX `media_upload_state` ON `media` (`upload_state`);--> statement-breakpoint
CREATE TABLE `obsolete_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`priority` integer NOT NULL,
	`state` text DEFAULT 'ready' NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`rejection` text,
	PRIMARY KEY(`entity`, `entity_id`)
);
--> statement-breakpoint
CREATE INDEX `outbox_order` ON `outbox` (`state`,`priority`,`failure_count`);--> statement-breakpoint
CREATE TABLE `session_month_counts` (
	`month` text PRIMARY KEY NOT NULL,
	`session_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`spot_id` text NOT NULL,
	`start_at` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`duration_min` integer,
	`stars` integer NOT NULL,
	`wave_height_ft` real,
	`board_id` text,
	`local_date` text NOT NULL,
	`local_weekday` integer NOT NULL,
	`local_hour` integer NOT NULL,
	`is_capture_outstanding` integer NOT NULL,
	`search_text` text NOT NULL,
	`manual_tide_ft` real,
	`manual_tide_trend` text,
	`manual_next_tide_type` text,
	`manual_next_tide_at` text,
	`manual_wind_kn` real,
	`manual_wind_dir_deg` real,
	`manual_gust_kn` real,
	`manual_swell_ft` real,
	`manual_swell_period_s` real,
	`manual_swell_dir_deg` real,
	`capture_requested_at` text,
	`captured_conditions` text,
	`notes` text NOT NULL,
	`note_versions` text NOT NULL,
	`replaced_note_timestamps` text NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_timestamps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_start_at` ON `sessions` (`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_local_date` ON `sessions` (`local_date`);--> statement-breakpoint
CREATE INDEX `sessions_spot` ON `sessions` (`spot_id`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_board` ON `sessions` (`board_id`,`start_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_capture` ON `sessions` (`is_capture_outstanding`,`capture_requested_at`);--> statement-breakpoint
CREATE TABLE `spots` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`time_zone` text NOT NULL,
	`tide_station_id` text,
	`built_in` integer NOT NULL,
	`aliases` text NOT NULL,
	`region` text,
	`country_code` text,
	`deleted` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`sync_epoch` text,
	`has_completed_first_download` integer DEFAULT false NOT NULL,
	`unsent_preferences` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	PRIMARY KEY(`entity`, `entity_id`)
);
--> statement-breakpoint
CREATE TABLE `unattached_files` (
	`path` text PRIMARY KEY NOT NULL
);
