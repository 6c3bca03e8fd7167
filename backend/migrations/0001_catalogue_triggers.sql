-- Servers poll installation.catalogue_version and rooms.rated_in to keep their memory current.
-- Raising the version BEFORE each statement also makes catalogue writers take turns.
CREATE FUNCTION raise_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE installation SET catalogue_version = catalogue_version + 1;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE ON desires
	FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE ON venues
	FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE ON photos
	FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE ON prices
	FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE
	OR UPDATE OF id, venue_id, name, photo_ids, attractions, moods, stay_options, active ON rooms
	FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE FUNCTION stamp_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.rated_in = pg_current_xact_id()::text::bigint;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER rating_changed BEFORE UPDATE OF rating_avg, rating_count, rating_spread ON rooms
	FOR EACH ROW EXECUTE FUNCTION stamp_rating();
