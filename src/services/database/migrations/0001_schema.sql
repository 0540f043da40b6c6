DROP INDEX `album_listings_artist`;--> statement-breakpoint
CREATE INDEX `album_listings_artist` ON `album_listings` (`list`,`artist_key`,`release_year`,`title_key`,`format`,`name_text`);--> statement-breakpoint
CREATE INDEX `albums_cover_urls` ON `albums` (`cover_url`) WHERE cover_url IS NOT NULL;