-- Every sale and repricing rewrites these rows. With room on its own page, a row's new version needs no index entries.
ALTER TABLE "listings" SET (fillfactor = 70);--> statement-breakpoint
ALTER TABLE "offers" SET (fillfactor = 70);--> statement-breakpoint
ALTER TABLE "simulated_listings" SET (fillfactor = 70);
