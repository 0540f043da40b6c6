CREATE TABLE `album_listings` (
	`id` text PRIMARY KEY NOT NULL,
	`list` text NOT NULL,
	`format` text NOT NULL,
	`artist` text NOT NULL,
	`artist_key` text NOT NULL,
	`title_key` text NOT NULL,
	`release_year` integer,
	`added_at` text NOT NULL,
	`barcode` text,
	`genre` text,
	`genre_key` text,
	`label` text,
	`label_key` text,
	`purchase_price` text,
	`currency` text NOT NULL,
	`total_seconds` integer NOT NULL,
	`name_text` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `album_listings_artist` ON `album_listings` (`list`,`artist_key`,`release_year`,`title_key`,`format`);--> statement-breakpoint
CREATE INDEX `album_listings_title` ON `album_listings` (`list`,`title_key`,`artist_key`,`format`);--> statement-breakpoint
CREATE INDEX `album_listings_year` ON `album_listings` (`list`,`release_year`,`artist_key`);--> statement-breakpoint
CREATE INDEX `album_listings_added_at` ON `album_listings` (`list`,`added_at`);--> statement-breakpoint
CREATE INDEX `album_listings_genre` ON `album_listings` (`list`,`genre_key`,`genre`);--> statement-breakpoint
CREATE INDEX `album_listings_label` ON `album_listings` (`list`,`label_key`,`label`);--> statement-breakpoint
CREATE INDEX `album_listings_barcode` ON `album_listings` (`barcode`);--> statement-breakpoint
CREATE TABLE `albums` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`deleted` integer NOT NULL,
	`original_album_id` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`synced_revision_id` text,
	`revision_ids` text NOT NULL,
	`added_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`list` text NOT NULL,
	`format` text NOT NULL,
	`barcode` text,
	`artist` text NOT NULL,
	`title` text NOT NULL,
	`label` text,
	`release_year` integer,
	`genre` text,
	`cover_url` text,
	`custom_cover_key` text,
	`source_id` text,
	`catalog_number` text,
	`country` text,
	`edition` text,
	`rating` integer,
	`purchase_date` text,
	`purchase_price` text,
	`currency` text NOT NULL,
	`purchase_store` text,
	`media_grade` text,
	`sleeve_grade` text,
	`storage_location` text,
	`max_price` text,
	`notes` text NOT NULL,
	`tracks` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `albums_sync_state` ON `albums` (`sync_state`);--> statement-breakpoint
CREATE INDEX `albums_deleted` ON `albums` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `albums_conflict_copies` ON `albums` (`original_album_id`) WHERE original_album_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `albums_custom_covers` ON `albums` (`custom_cover_key`,`sync_state`) WHERE custom_cover_key IS NOT NULL;--> statement-breakpoint
CREATE TABLE `app_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `enrichment_queue` (
	`album_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scan_items` (
	`id` text PRIMARY KEY NOT NULL,
	`barcode` text NOT NULL,
	`list` text NOT NULL,
	`pressings` text,
	`pressing_index` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `scan_items_barcode_unique` ON `scan_items` (`barcode`);--> statement-breakpoint
CREATE TABLE `device_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`claimant_id` text
);
--> statement-breakpoint
CREATE TABLE `support_messages` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`user_id` text,
	`body` text NOT NULL,
	`from_support` integer NOT NULL,
	`sent_at` text NOT NULL,
	`state` text NOT NULL,
	`refusal_reason` text,
	`diagnostics` text,
	`is_read` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `support_messages_id_unique` ON `support_messages` (`id`);--> statement-breakpoint
CREATE TABLE `duplicate_candidates` (
	`phone_album_id` text PRIMARY KEY NOT NULL,
	`account_album_id` text
);
--> statement-breakpoint
CREATE TABLE `synced_covers` (
	`key` text PRIMARY KEY NOT NULL,
	`error` text
);
