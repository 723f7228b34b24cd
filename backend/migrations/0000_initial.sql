CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_secrets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"token_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"next" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_secrets_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_proved_at" timestamp with time zone,
	"password_hash" text,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bridle_numbers" (
	"event_id" uuid NOT NULL,
	"horse_id" uuid NOT NULL,
	"number" integer NOT NULL,
	CONSTRAINT "bridle_numbers_event_id_horse_id_pk" PRIMARY KEY("event_id","horse_id"),
	CONSTRAINT "bridle_numbers_eventId_number_unique" UNIQUE("event_id","number")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"horse_id" uuid NOT NULL,
	"status" text NOT NULL,
	"draw_order" integer,
	"start_time" timestamp with time zone,
	"non_competitive" boolean DEFAULT false NOT NULL,
	"imported" boolean NOT NULL,
	"extras" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "horses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "riders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"account_id" uuid
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"test_id" uuid,
	"rescored_from" uuid[] DEFAULT '{}' NOT NULL,
	"arena" text NOT NULL,
	"fee_cents" integer NOT NULL,
	"capacity" integer NOT NULL,
	"closes_at" timestamp with time zone NOT NULL,
	"start_time" timestamp with time zone NOT NULL,
	"interval_min" integer NOT NULL,
	"tie_break" text DEFAULT 'collectives' NOT NULL,
	"panel_rounding" text DEFAULT 'once' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"state" text NOT NULL,
	"discipline" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"timezone" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"bridle_start" integer NOT NULL,
	"entry_url" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"class_id" uuid NOT NULL,
	"position" text NOT NULL,
	"judge_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "assignments_class_id_position_judge_id_pk" PRIMARY KEY("class_id","position","judge_id")
);
--> statement-breakpoint
CREATE TABLE "judges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"account_id" uuid,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"link_label" text NOT NULL,
	"path" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "memberships_user_id_org_id_role_pk" PRIMARY KEY("user_id","org_id","role")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"timezone" text NOT NULL,
	"gst_registered" boolean NOT NULL,
	"abn" text,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "organisations_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"current" boolean DEFAULT true NOT NULL,
	"provisional" boolean NOT NULL,
	"positions" jsonb NOT NULL,
	"rows" jsonb NOT NULL,
	"fingerprint" text NOT NULL,
	"published_by" uuid NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"server_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"demo" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid,
	"event_id" uuid,
	"judge_id" uuid,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_one_scope" CHECK (("sessions"."user_id" is null) <> ("sessions"."event_id" is null))
);
--> statement-breakpoint
CREATE TABLE "tablet_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"judge_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tablet_contacts" (
	"event_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"judge_id" uuid,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "tablet_contacts_event_id_session_id_pk" PRIMARY KEY("event_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "counted_sheets" (
	"sheet_id" text PRIMARY KEY NOT NULL,
	"entry_id" uuid NOT NULL,
	"version_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"sheet_id" text NOT NULL,
	"device_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"judge_id" uuid,
	"revision" integer NOT NULL,
	"content" jsonb NOT NULL,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "drafts_sheet_id_device_id_pk" PRIMARY KEY("sheet_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"version_id" uuid NOT NULL,
	"decision" text,
	"settled_by" uuid,
	"settled_at" timestamp with time zone,
	CONSTRAINT "flags_versionId_unique" UNIQUE("version_id")
);
--> statement-breakpoint
CREATE TABLE "sheet_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sheet_id" text NOT NULL,
	"class_id" uuid NOT NULL,
	"position" text NOT NULL,
	"entry_id" uuid,
	"spare_bridle_no" integer,
	"test_id" uuid,
	"content" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"marks_hash" text NOT NULL,
	"source" text NOT NULL,
	"origin_id" uuid,
	"judge_id" uuid,
	"signature_id" uuid,
	"device_id" uuid,
	"revision" integer,
	"added_by" uuid,
	"reason" text,
	"flag_reason" text,
	"received_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid NOT NULL,
	"judge_id" uuid NOT NULL,
	"path" text NOT NULL,
	CONSTRAINT "signatures_id_judge_id_pk" PRIMARY KEY("id","judge_id")
);
--> statement-breakpoint
CREATE TABLE "club_addresses" (
	"slug" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_requests" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "join_requests_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "site_post_addresses" (
	"org_id" uuid NOT NULL,
	"path" text NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "site_post_addresses_org_id_path_pk" PRIMARY KEY("org_id","path")
);
--> statement-breakpoint
CREATE TABLE "site_post_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"draft" jsonb NOT NULL,
	"published_by" uuid NOT NULL,
	"published_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"draft" jsonb NOT NULL,
	"live" jsonb,
	"live_file_ids" uuid[] DEFAULT '{}' NOT NULL,
	"members_only" boolean NOT NULL,
	"path" text,
	"menu_position" integer,
	"published_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"changed_by" uuid,
	"changed_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_editors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "site_editors_email_orgId_unique" UNIQUE("email","org_id")
);
--> statement-breakpoint
CREATE TABLE "site_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"members_only" boolean NOT NULL,
	"bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"content" "bytea" NOT NULL,
	"small_content" "bytea",
	"secret" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"token_hash" text,
	"cookie_hash" text,
	"path" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "site_visits_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "site_visits_cookieHash_unique" UNIQUE("cookie_hash")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"theme" jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"changed_by" uuid,
	"changed_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"edition" integer DEFAULT 1 NOT NULL,
	"movements" jsonb NOT NULL,
	"max_points" integer NOT NULL,
	"error_penalties" jsonb NOT NULL,
	"error_unit" text NOT NULL,
	"technical_step" double precision NOT NULL,
	"technical_unit" text NOT NULL,
	"in_use" boolean DEFAULT false NOT NULL,
	"successor_id" uuid
);
--> statement-breakpoint
ALTER TABLE "bridle_numbers" ADD CONSTRAINT "bridle_numbers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bridle_numbers" ADD CONSTRAINT "bridle_numbers_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_rider_id_riders_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."riders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_horse_id_horses_id_fk" FOREIGN KEY ("horse_id") REFERENCES "public"."horses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "riders" ADD CONSTRAINT "riders_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judges" ADD CONSTRAINT "judges_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judges" ADD CONSTRAINT "judges_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_published_by_users_id_fk" FOREIGN KEY ("published_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tablet_codes" ADD CONSTRAINT "tablet_codes_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tablet_contacts" ADD CONSTRAINT "tablet_contacts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tablet_contacts" ADD CONSTRAINT "tablet_contacts_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_sheets" ADD CONSTRAINT "counted_sheets_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_sheets" ADD CONSTRAINT "counted_sheets_version_id_sheet_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."sheet_versions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_version_id_sheet_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."sheet_versions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_settled_by_users_id_fk" FOREIGN KEY ("settled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_versions" ADD CONSTRAINT "sheet_versions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_versions" ADD CONSTRAINT "sheet_versions_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_versions" ADD CONSTRAINT "sheet_versions_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_versions" ADD CONSTRAINT "sheet_versions_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheet_versions" ADD CONSTRAINT "sheet_versions_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_judge_id_judges_id_fk" FOREIGN KEY ("judge_id") REFERENCES "public"."judges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_post_addresses" ADD CONSTRAINT "site_post_addresses_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_post_addresses" ADD CONSTRAINT "site_post_addresses_post_id_site_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."site_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_post_versions" ADD CONSTRAINT "site_post_versions_post_id_site_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."site_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_post_versions" ADD CONSTRAINT "site_post_versions_published_by_users_id_fk" FOREIGN KEY ("published_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_posts" ADD CONSTRAINT "site_posts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_posts" ADD CONSTRAINT "site_posts_changed_by_users_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_editors" ADD CONSTRAINT "site_editors_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_files" ADD CONSTRAINT "site_files_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_visits" ADD CONSTRAINT "site_visits_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_visits" ADD CONSTRAINT "site_visits_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_changed_by_users_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_secrets_email_index" ON "email_secrets" USING btree ("email");--> statement-breakpoint
CREATE INDEX "entries_event_id_index" ON "entries" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "entries_class_id_index" ON "entries" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "entries_rider_id_index" ON "entries" USING btree ("rider_id");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_once_in_class" ON "entries" USING btree ("class_id","rider_id","horse_id") WHERE "entries"."status" not in ('withdrawn', 'released');--> statement-breakpoint
CREATE INDEX "riders_email_index" ON "riders" USING btree ("email");--> statement-breakpoint
CREATE INDEX "riders_account_id_index" ON "riders" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "classes_name_in_event" ON "classes" USING btree ("event_id",lower("name"));--> statement-breakpoint
CREATE INDEX "events_org_id_start_date_index" ON "events" USING btree ("org_id","start_date");--> statement-breakpoint
CREATE INDEX "events_status_start_date_index" ON "events" USING btree ("status","start_date");--> statement-breakpoint
CREATE INDEX "assignments_judge_id_index" ON "assignments" USING btree ("judge_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_one_judge_a_position" ON "assignments" USING btree ("class_id","position") WHERE "assignments"."active";--> statement-breakpoint
CREATE INDEX "judges_event_id_index" ON "judges" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "judges_email_index" ON "judges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "judges_account_id_index" ON "judges" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "memberships_org_id_index" ON "memberships" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "publications_class_id_index" ON "publications" USING btree ("class_id");--> statement-breakpoint
CREATE UNIQUE INDEX "publications_one_current" ON "publications" USING btree ("class_id") WHERE "publications"."current";--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_event_id_index" ON "sessions" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "counted_sheets_entry_id_index" ON "counted_sheets" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "drafts_class_id_index" ON "drafts" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "flags_open" ON "flags" USING btree ("event_id") WHERE "flags"."decision" is null;--> statement-breakpoint
CREATE INDEX "sheet_versions_sheet_id_index" ON "sheet_versions" USING btree ("sheet_id");--> statement-breakpoint
CREATE INDEX "sheet_versions_class_id_index" ON "sheet_versions" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "sheet_versions_origin_id_index" ON "sheet_versions" USING btree ("origin_id");--> statement-breakpoint
CREATE INDEX "site_post_addresses_post_id_index" ON "site_post_addresses" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "site_post_versions_post_id_index" ON "site_post_versions" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "site_posts_org_id_kind_created_at_index" ON "site_posts" USING btree ("org_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "site_posts_live" ON "site_posts" USING btree ("org_id","kind","published_at","created_at") WHERE "site_posts"."live" is not null;--> statement-breakpoint
CREATE INDEX "site_posts_live_file_ids_index" ON "site_posts" USING gin ("live_file_ids");--> statement-breakpoint
CREATE INDEX "site_files_org_id_kind_created_at_index" ON "site_files" USING btree ("org_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "site_visits_session_id_index" ON "site_visits" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "tests_org_id_index" ON "tests" USING btree ("org_id");