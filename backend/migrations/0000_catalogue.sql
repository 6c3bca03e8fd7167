CREATE TABLE "desires" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"label_es" text NOT NULL,
	"order" integer NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"format_version" integer NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"catalogue_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "installation_has_one_row" CHECK ("installation"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"thumb_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"room_id" text NOT NULL,
	"date" date NOT NULL,
	"stay_hours" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	CONSTRAINT "prices_room_id_date_stay_hours_pk" PRIMARY KEY("room_id","date","stay_hours")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" text PRIMARY KEY NOT NULL,
	"venue_id" text NOT NULL,
	"name" text NOT NULL,
	"photo_ids" text[] NOT NULL,
	"attractions" text[] NOT NULL,
	"moods" text[] NOT NULL,
	"stay_options" jsonb NOT NULL,
	"active" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_spread" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rated_in" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"zone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"address_text" text NOT NULL,
	"open_hours" jsonb NOT NULL,
	"phone_for_venue" text,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "prices" ADD CONSTRAINT "prices_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "prices_date_index" ON "prices" USING btree ("date");--> statement-breakpoint
CREATE INDEX "rooms_venue_id_index" ON "rooms" USING btree ("venue_id");