CREATE SCHEMA drizzle;
CREATE FUNCTION public.raise_catalogue_version() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
	UPDATE installation SET catalogue_version = catalogue_version + 1;
	RETURN NULL;
END $$;
CREATE FUNCTION public.stamp_rating() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
	NEW.rated_in = pg_current_xact_id()::text::bigint;
	RETURN NEW;
END $$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.agenda_entries (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    room_id text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    planned_at timestamp with time zone NOT NULL,
    note text NOT NULL,
    state text NOT NULL
);
CREATE TABLE public.applied_changes (
    user_id uuid NOT NULL,
    change_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.deletion_markers (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    key text NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.desires (
    id text NOT NULL,
    kind text NOT NULL,
    label text NOT NULL,
    label_es text NOT NULL,
    "order" integer NOT NULL,
    version integer DEFAULT 1 NOT NULL
);
CREATE TABLE public.discarded_photos (
    id text NOT NULL,
    discarded_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.editors (
    email text NOT NULL
);
CREATE TABLE public.email_codes (
    id bigint NOT NULL,
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    tries_left integer NOT NULL,
    requested_at timestamp with time zone NOT NULL
);
ALTER TABLE public.email_codes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.email_codes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.favourites (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    room_id text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.installation (
    id integer DEFAULT 1 NOT NULL,
    format_version integer NOT NULL,
    demo boolean DEFAULT false NOT NULL,
    catalogue_version bigint DEFAULT 0 NOT NULL,
    recent_edits jsonb DEFAULT '[]'::jsonb NOT NULL,
    CONSTRAINT installation_has_one_row CHECK ((id = 1))
);
CREATE TABLE public.passkey_challenges (
    challenge text NOT NULL,
    user_id uuid,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.passkeys (
    id text NOT NULL,
    user_id uuid NOT NULL,
    public_key text NOT NULL,
    counter bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.photos (
    id text NOT NULL,
    thumb_hash text NOT NULL
);
CREATE TABLE public.preferences (
    user_id uuid NOT NULL,
    distance_km smallint NOT NULL,
    layout text NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.prices (
    room_id text NOT NULL,
    date date NOT NULL,
    stay_hours integer NOT NULL,
    amount_cents integer NOT NULL
);
CREATE TABLE public.ratings (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    room_id text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    stars smallint NOT NULL,
    comment text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ratings_stars CHECK (((stars >= 1) AND (stars <= 5)))
);
CREATE TABLE public.rooms (
    id text NOT NULL,
    venue_id text NOT NULL,
    name text NOT NULL,
    photo_ids text[] NOT NULL,
    attractions text[] NOT NULL,
    moods text[] NOT NULL,
    stay_options jsonb NOT NULL,
    active boolean NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    rating_avg double precision DEFAULT 0 NOT NULL,
    rating_count integer DEFAULT 0 NOT NULL,
    rating_spread integer[] DEFAULT '{0,0,0,0,0}'::integer[] NOT NULL,
    rated_in bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    phone text,
    age_confirmed_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.venues (
    id text NOT NULL,
    name text NOT NULL,
    zone text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    address_text text NOT NULL,
    open_hours jsonb NOT NULL,
    phone_for_venue text,
    version integer DEFAULT 1 NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '69618b5fa88c4692c003cfa9f1d791c45bd25368a37b1077faa9a95eae5d8140', 1799219749952),
	(2, '376a110ab0e5ff46f341cb662a7f3d792c99c3e9f5d24cdbd49c7b9f2ae71a28', 1799219750834),
	(3, '5067d1623b3baff490849c207bf424937f57ae9365eeb4d30904e7c39348b8a3', 1799219827659),
	(4, '91e1150602a1ad8da91c238829debbb4e45cfa323ca73b83a49248b9bee01a5d', 1799231875651);
INSERT INTO public.agenda_entries VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', '7ccbc123-38ca-4733-b9cb-21e8d1726077', 'luna-neon', '2027-03-16 03:00:00+00', '2027-03-16 03:00:00+00', 'Peñón 😍 "comillas" ''y'' \ \n {a,b} $1
	fin', 'visited');
INSERT INTO public.applied_changes VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', 'c25f941f-560d-4b17-afea-51183c0784a9', '2027-04-15 03:00:00+00');
INSERT INTO public.deletion_markers VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', 'favourite', 'luna-jacuzzi', '2027-03-16 03:00:00+00');
INSERT INTO public.desires VALUES
	('romantic', 'mood', 'Romantic', 'Romántico', 0, 1),
	('anniversary', 'mood', 'Anniversary', 'Aniversario', 1, 1),
	('fun', 'mood', 'Fun', 'Divertido', 2, 1),
	('themed', 'mood', 'Themed', 'Temático', 3, 1),
	('budget', 'mood', 'Budget', 'Económico', 4, 1),
	('party', 'mood', 'Party', 'Fiesta', 5, 1),
	('luxury', 'mood', 'Luxury', 'Lujo', 6, 1),
	('reconciliation', 'mood', 'Reconciliation', 'Reconciliación', 7, 1),
	('centre', 'zone', 'Centre', 'Centro', 0, 1),
	('south', 'zone', 'South', 'Sur', 1, 1),
	('north', 'zone', 'North', 'Norte', 2, 1),
	('east', 'zone', 'East', 'Oriente', 3, 1),
	('west', 'zone', 'West', 'Poniente', 4, 1),
	('jacuzzi', 'attraction', 'Jacuzzi', 'Jacuzzi', 0, 1),
	('pool', 'attraction', 'Pool', 'Alberca', 1, 1),
	('pole-dance', 'attraction', 'Pole dance', 'Pole dance', 2, 1),
	('love-chair', 'attraction', 'Love chair', 'Potro del amor', 3, 1),
	('steam-room', 'attraction', 'Steam room', 'Vapor', 4, 1),
	('swing', 'attraction', 'Swing', 'Columpio', 5, 1),
	('private-garage', 'attraction', 'Private garage', 'Cochera privada', 6, 1);
INSERT INTO public.editors VALUES
	('editor@example.mx');
INSERT INTO public.favourites VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', 'cc972829-51c2-49dd-b12c-4953043cc25b', 'luna-neon', '2027-03-16 03:00:00+00', '2027-03-16 03:00:00+00');
INSERT INTO public.installation VALUES
	(1, 1, false, 12, '[]');
INSERT INTO public.passkeys VALUES
	('E0JxSTfdvEgKqXQ320CNLfVHUIQ', '31eeead8-3398-4104-95fc-7ffc75619913', 'pQECAyYgASFYIAhCpV1dBaWNPc4Q48IAl85-mcmE_pZkmr6YeDLKbMZxIlggZAuvyFixYWR6ogFzHzuu4gMDPBEPLyGGIsGCfoV4EB0', 0, '2027-03-16 03:00:00+00');
INSERT INTO public.photos VALUES
	('ab4cfa6498331fed', 'p1gCBYB4iIiHeIdwiId4dw+H8YSI');
INSERT INTO public.preferences VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', 7, 'map', '2027-03-16 03:00:00+00');
INSERT INTO public.prices VALUES
	('luna-jacuzzi', '2027-03-16', 4, 91000),
	('luna-jacuzzi', '2027-03-16', 12, 121000),
	('luna-neon', '2027-03-16', 4, 71000),
	('luna-neon', '2027-03-16', 12, 101000),
	('luna-cerrada', '2027-03-16', 4, 81000),
	('luna-cerrada', '2027-03-16', 12, 111000);
INSERT INTO public.ratings VALUES
	('31eeead8-3398-4104-95fc-7ffc75619913', 'cba4fb01-006e-4f0c-b19c-4c669f6cdce3', 'luna-neon', '2027-03-16 03:00:00+00', 4, 'Peñón 😍 "comillas" ''y'' \ \n {a,b} $1
	fin', '2027-03-16 03:00:00+00');
INSERT INTO public.rooms VALUES
	('luna-jacuzzi', 'luna', 'Suite Luna', '{}', '{jacuzzi}', '{romantic,anniversary}', '[{"hours": 4, "label": "4 h"}, {"hours": 12, "label": "12 h"}]', true, 1, 0, 0, '{0,0,0,0,0}', 0),
	('luna-cerrada', 'luna', 'Suite Cerrada', '{}', '{jacuzzi}', '{romantic}', '[{"hours": 4, "label": "4 h"}, {"hours": 12, "label": "12 h"}]', false, 1, 0, 0, '{0,0,0,0,0}', 0),
	('luna-neon', 'luna', 'Cabina Neón', '{ab4cfa6498331fed}', '{pole-dance,love-chair}', '{fun,themed}', '[{"hours": 4, "label": "4 h"}, {"hours": 12, "label": "12 h"}]', true, 1, 4, 1, '{0,0,0,1,0}', 745);
INSERT INTO public.sessions VALUES
	('25be6b85a239e33750278fd4b9686554949731c9c20952b77d26ae7381a634ec', 'feb81453-2160-4cb1-ad6f-1fe2eefbc084', '2027-06-14 03:00:00+00'),
	('4ea4cac03fe8f8d49f7000e543f66ecfae31bd14f91157747c558c476fb6ae32', '31eeead8-3398-4104-95fc-7ffc75619913', '2027-06-14 03:00:00+00');
INSERT INTO public.users VALUES
	('feb81453-2160-4cb1-ad6f-1fe2eefbc084', 'editor@example.mx', NULL, '2027-03-16 03:00:00+00', '2027-03-16 03:00:00+00'),
	('31eeead8-3398-4104-95fc-7ffc75619913', 'ana@example.mx', '+525555550123', '2027-03-16 03:00:00+00', '2027-03-16 03:00:00+00');
INSERT INTO public.venues VALUES
	('luna', 'Hotel Luna', 'centre', 19.4326, -99.1446, 'Peña & Niño #45, Col. Juárez', '[{"day": 0, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 1, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 2, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 3, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 4, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 5, "open": "00:00", "close": "00:00", "is24h": true}, {"day": 6, "open": "00:00", "close": "00:00", "is24h": true}]', '+525555550123', 1);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 4, true);
SELECT pg_catalog.setval('public.email_codes_id_seq', 1, false);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.agenda_entries
    ADD CONSTRAINT agenda_entries_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.applied_changes
    ADD CONSTRAINT applied_changes_user_id_change_id_pk PRIMARY KEY (user_id, change_id);
ALTER TABLE ONLY public.deletion_markers
    ADD CONSTRAINT deletion_markers_user_id_kind_key_pk PRIMARY KEY (user_id, kind, key);
ALTER TABLE ONLY public.desires
    ADD CONSTRAINT desires_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.discarded_photos
    ADD CONSTRAINT discarded_photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.editors
    ADD CONSTRAINT editors_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_user_id_room_id_pk PRIMARY KEY (user_id, room_id);
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_pkey PRIMARY KEY (challenge);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.preferences
    ADD CONSTRAINT preferences_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.prices
    ADD CONSTRAINT prices_room_id_date_stay_hours_pk PRIMARY KEY (room_id, date, stay_hours);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_user_id_room_id_pk PRIMARY KEY (user_id, room_id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.venues
    ADD CONSTRAINT venues_pkey PRIMARY KEY (id);
CREATE INDEX agenda_entries_room_id_user_id_index ON public.agenda_entries USING btree (room_id, user_id);
CREATE INDEX email_codes_address_hash_index ON public.email_codes USING btree (address_hash);
CREATE INDEX favourites_room_id_index ON public.favourites USING btree (room_id);
CREATE INDEX passkeys_user_id_index ON public.passkeys USING btree (user_id);
CREATE INDEX prices_date_index ON public.prices USING btree (date);
CREATE INDEX ratings_room_id_index ON public.ratings USING btree (room_id);
CREATE INDEX rooms_rated_in_index ON public.rooms USING btree (rated_in);
CREATE INDEX rooms_venue_id_index ON public.rooms USING btree (venue_id);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE OR UPDATE ON public.desires FOR EACH STATEMENT EXECUTE FUNCTION public.raise_catalogue_version();
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE OR UPDATE ON public.photos FOR EACH STATEMENT EXECUTE FUNCTION public.raise_catalogue_version();
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE OR UPDATE ON public.prices FOR EACH STATEMENT EXECUTE FUNCTION public.raise_catalogue_version();
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE OR UPDATE OF id, venue_id, name, photo_ids, attractions, moods, stay_options, active ON public.rooms FOR EACH STATEMENT EXECUTE FUNCTION public.raise_catalogue_version();
CREATE TRIGGER catalogue_changed BEFORE INSERT OR DELETE OR UPDATE ON public.venues FOR EACH STATEMENT EXECUTE FUNCTION public.raise_catalogue_version();
CREATE TRIGGER rating_changed BEFORE UPDATE OF rating_avg, rating_count, rating_spread ON public.rooms FOR EACH ROW EXECUTE FUNCTION public.stamp_rating();
ALTER TABLE ONLY public.agenda_entries
    ADD CONSTRAINT agenda_entries_room_id_rooms_id_fk FOREIGN KEY (room_id) REFERENCES public.rooms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.agenda_entries
    ADD CONSTRAINT agenda_entries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.applied_changes
    ADD CONSTRAINT applied_changes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deletion_markers
    ADD CONSTRAINT deletion_markers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_room_id_rooms_id_fk FOREIGN KEY (room_id) REFERENCES public.rooms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favourites
    ADD CONSTRAINT favourites_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkey_challenges
    ADD CONSTRAINT passkey_challenges_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.preferences
    ADD CONSTRAINT preferences_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.prices
    ADD CONSTRAINT prices_room_id_rooms_id_fk FOREIGN KEY (room_id) REFERENCES public.rooms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_room_id_rooms_id_fk FOREIGN KEY (room_id) REFERENCES public.rooms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_venue_id_venues_id_fk FOREIGN KEY (venue_id) REFERENCES public.venues(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
