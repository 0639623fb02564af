CREATE TABLE "identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"watch_token_hash" text,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_watch_token_hash_unique" UNIQUE("watch_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"phone" text,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text,
	"phone" text,
	"display_name" text DEFAULT '' NOT NULL,
	"sport" text DEFAULT '' NOT NULL,
	"roles" text[] DEFAULT '{}' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"notifications" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"change_number" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"athlete_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"type" text NOT NULL,
	"value" double precision NOT NULL,
	"date" date NOT NULL,
	"known_days" smallint,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"raised_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "episodes" (
	"athlete_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"type" text NOT NULL,
	"last_held_on" date NOT NULL,
	CONSTRAINT "episodes_athlete_id_coach_id_type_pk" PRIMARY KEY("athlete_id","coach_id","type")
);
--> statement-breakpoint
CREATE TABLE "unjudged_writes" (
	"athlete_id" uuid NOT NULL,
	"check_in_date" date
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"athlete_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"athlete_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"check_in_id" uuid NOT NULL,
	"date" date NOT NULL,
	"report" json,
	"seen_at" timestamp with time zone NOT NULL,
	"reply" text,
	"replied_at" timestamp with time zone,
	CONSTRAINT "responses_athlete_id_check_in_id_coach_id_pk" PRIMARY KEY("athlete_id","check_in_id","coach_id")
);
--> statement-breakpoint
CREATE TABLE "competition_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"event" text NOT NULL,
	"round" text,
	"unit" text NOT NULL,
	"better_is" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"location" text
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"cleared_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "import_athletes" (
	"import_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	CONSTRAINT "import_athletes_import_id_athlete_id_pk" PRIMARY KEY("import_id","athlete_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"importer_id" uuid NOT NULL,
	"team_id" uuid,
	"file_name" text,
	"fingerprint" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL,
	"added" integer NOT NULL,
	"kept" integer NOT NULL,
	"skipped" integer NOT NULL,
	"removed" integer,
	"created_at" timestamp with time zone NOT NULL,
	"stored_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignment_batches" (
	"coach_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"team_id" uuid,
	"for_whole_team" boolean NOT NULL,
	"follows_id" uuid,
	"template_id" uuid NOT NULL,
	"name" text NOT NULL,
	"exercises" json NOT NULL,
	"date" date NOT NULL,
	"planned_rpe" integer NOT NULL,
	"planned_minutes" integer NOT NULL,
	"note" text,
	"cancelled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "assignment_batches_coach_id_id_pk" PRIMARY KEY("coach_id","id")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	"planned_rpe" integer,
	"planned_minutes" integer,
	"name" text,
	"exercises" json,
	"template_id" uuid,
	"batch_id" uuid,
	"skipped" boolean,
	"logged" boolean,
	"status" text,
	"coach_id" uuid,
	"note" text,
	CONSTRAINT "assignments_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "assignments_whole_or_empty" CHECK (0 = case when "assignments"."deleted" then num_nonnulls("assignments"."date", "assignments"."planned_rpe", "assignments"."planned_minutes", "assignments"."name", "assignments"."exercises", "assignments"."template_id", "assignments"."batch_id", "assignments"."skipped", "assignments"."logged", "assignments"."status", "assignments"."coach_id", "assignments"."note") else num_nulls("assignments"."date", "assignments"."planned_rpe", "assignments"."planned_minutes", "assignments"."name", "assignments"."exercises", "assignments"."template_id", "assignments"."batch_id", "assignments"."skipped", "assignments"."logged", "assignments"."status") end)
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text,
	"exercises" json,
	CONSTRAINT "templates_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "templates_whole_or_empty" CHECK (0 = case when "templates"."deleted" then num_nonnulls("templates"."name", "templates"."exercises") else num_nulls("templates"."name", "templates"."exercises") end)
);
--> statement-breakpoint
CREATE TABLE "coach_plans" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tier" text NOT NULL,
	"period" text,
	"status" text NOT NULL,
	"current_period_end" timestamp with time zone,
	"external_customer_id" text,
	"receipt" text,
	CONSTRAINT "coach_plans_external_customer_id_unique" UNIQUE("external_customer_id")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	"sleep" integer,
	"energy" integer,
	"soreness" integer,
	"mood" integer,
	"readiness" integer,
	"kind" text,
	"source" text,
	"hours_slept" double precision,
	"notes" text,
	"ill" boolean,
	"pain_area" text,
	"pain_side" text,
	"import_id" uuid,
	CONSTRAINT "check_ins_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "check_ins_whole_or_empty" CHECK (0 = case when "check_ins"."deleted" then num_nonnulls("check_ins"."date", "check_ins"."sleep", "check_ins"."energy", "check_ins"."soreness", "check_ins"."mood", "check_ins"."readiness", "check_ins"."kind", "check_ins"."source", "check_ins"."hours_slept", "check_ins"."notes", "check_ins"."ill", "check_ins"."pain_area", "check_ins"."pain_side", "check_ins"."import_id") else num_nulls("check_ins"."date", "check_ins"."sleep", "check_ins"."energy", "check_ins"."soreness", "check_ins"."mood", "check_ins"."readiness", "check_ins"."kind", "check_ins"."source") end)
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	"body" json,
	"tags" json,
	CONSTRAINT "journal_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "journal_entries_whole_or_empty" CHECK (0 = case when "journal_entries"."deleted" then num_nonnulls("journal_entries"."date", "journal_entries"."body", "journal_entries"."tags") else num_nulls("journal_entries"."date", "journal_entries"."body", "journal_entries"."tags") end)
);
--> statement-breakpoint
CREATE TABLE "logs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	"minutes" integer,
	"rpe" integer,
	"load" integer,
	"type" text,
	"assignment_id" uuid,
	"exercises" json,
	"import_id" uuid,
	CONSTRAINT "logs_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "logs_whole_or_empty" CHECK (0 = case when "logs"."deleted" then num_nonnulls("logs"."date", "logs"."minutes", "logs"."rpe", "logs"."load", "logs"."type", "logs"."assignment_id", "logs"."exercises", "logs"."import_id") else num_nulls("logs"."date", "logs"."minutes", "logs"."rpe", "logs"."load", "logs"."type") end)
);
--> statement-breakpoint
CREATE TABLE "rest_days" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	CONSTRAINT "rest_days_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "rest_days_whole_or_empty" CHECK (0 = case when "rest_days"."deleted" then num_nonnulls("rest_days"."date") else num_nulls("rest_days"."date") end)
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "results" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"date" date,
	"event" text,
	"unit" text,
	"better_is" text,
	"is_pr" boolean,
	"value" double precision,
	"status" text,
	"entry_id" uuid,
	CONSTRAINT "results_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "results_whole_or_empty" CHECK (0 = case when "results"."deleted" then num_nonnulls("results"."date", "results"."event", "results"."unit", "results"."better_is", "results"."is_pr", "results"."value", "results"."status", "results"."entry_id") else num_nulls("results"."date", "results"."event", "results"."unit", "results"."better_is", "results"."is_pr") end)
);
--> statement-breakpoint
CREATE TABLE "timer_presets" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"label" text,
	"seconds" integer,
	CONSTRAINT "timer_presets_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "timer_presets_whole_or_empty" CHECK (0 = case when "timer_presets"."deleted" then num_nonnulls("timer_presets"."label", "timer_presets"."seconds") else num_nulls("timer_presets"."label", "timer_presets"."seconds") end)
);
--> statement-breakpoint
CREATE TABLE "coachings" (
	"athlete_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"started_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"judged_through" date,
	CONSTRAINT "coachings_athlete_id_coach_id_pk" PRIMARY KEY("athlete_id","coach_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"team_id" uuid NOT NULL,
	"athlete_id" uuid NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"availability" text DEFAULT 'available' NOT NULL,
	"joined_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "memberships_team_id_athlete_id_pk" PRIMARY KEY("team_id","athlete_id")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"athlete_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"removed_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "removals_athlete_id_coach_id_pk" PRIMARY KEY("athlete_id","coach_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"invite_code_made_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "teams_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_coaching_fk" FOREIGN KEY ("athlete_id","coach_id") REFERENCES "public"."coachings"("athlete_id","coach_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "episodes" ADD CONSTRAINT "episodes_coaching_fk" FOREIGN KEY ("athlete_id","coach_id") REFERENCES "public"."coachings"("athlete_id","coach_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unjudged_writes" ADD CONSTRAINT "unjudged_writes_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_coaching_fk" FOREIGN KEY ("athlete_id","coach_id") REFERENCES "public"."coachings"("athlete_id","coach_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_events" ADD CONSTRAINT "competition_events_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competitions" ADD CONSTRAINT "competitions_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_event_id_competition_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."competition_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_athletes" ADD CONSTRAINT "import_athletes_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_athletes" ADD CONSTRAINT "import_athletes_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_importer_id_users_id_fk" FOREIGN KEY ("importer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_batches" ADD CONSTRAINT "assignment_batches_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_batches" ADD CONSTRAINT "assignment_batches_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_plans" ADD CONSTRAINT "coach_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logs" ADD CONSTRAINT "logs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rest_days" ADD CONSTRAINT "rest_days_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timer_presets" ADD CONSTRAINT "timer_presets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coachings" ADD CONSTRAINT "coachings_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coachings" ADD CONSTRAINT "coachings_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_athlete_id_users_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_athlete_id_coach_id_index" ON "alerts" USING btree ("athlete_id","coach_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_unresolved" ON "alerts" USING btree ("coach_id","athlete_id","type") WHERE "alerts"."state" <> 'resolved';--> statement-breakpoint
CREATE INDEX "responses_athlete_id_date_index" ON "responses" USING btree ("athlete_id","date");--> statement-breakpoint
CREATE INDEX "responses_athlete_id_seen_at_index" ON "responses" USING btree ("athlete_id","seen_at");--> statement-breakpoint
CREATE INDEX "competition_events_competition_id_index" ON "competition_events" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "competitions_team_id_date_index" ON "competitions" USING btree ("team_id","date");--> statement-breakpoint
CREATE INDEX "entries_event_id_athlete_id_index" ON "entries" USING btree ("event_id","athlete_id");--> statement-breakpoint
CREATE INDEX "entries_athlete_id_index" ON "entries" USING btree ("athlete_id");--> statement-breakpoint
CREATE INDEX "import_athletes_athlete_id_index" ON "import_athletes" USING btree ("athlete_id");--> statement-breakpoint
CREATE INDEX "imports_importer_id_index" ON "imports" USING btree ("importer_id");--> statement-breakpoint
CREATE INDEX "imports_team_id_index" ON "imports" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "assignment_batches_coach_id_date_index" ON "assignment_batches" USING btree ("coach_id","date");--> statement-breakpoint
CREATE INDEX "assignment_batches_team_id_index" ON "assignment_batches" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "assignments_owner_id_change_number_id_index" ON "assignments" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "assignments_owner_id_date_index" ON "assignments" USING btree ("owner_id","date");--> statement-breakpoint
CREATE INDEX "assignments_coach_id_date_index" ON "assignments" USING btree ("coach_id","date");--> statement-breakpoint
CREATE INDEX "assignments_batch_id_index" ON "assignments" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "templates_owner_id_change_number_id_index" ON "templates" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "check_ins_owner_id_change_number_id_index" ON "check_ins" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "check_ins_owner_id_date_kind_readiness_index" ON "check_ins" USING btree ("owner_id","date","kind","readiness");--> statement-breakpoint
CREATE INDEX "check_ins_reports" ON "check_ins" USING btree ("owner_id","date") WHERE "check_ins"."ill" or "check_ins"."pain_area" is not null;--> statement-breakpoint
CREATE INDEX "journal_entries_owner_id_change_number_id_index" ON "journal_entries" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "logs_owner_id_change_number_id_index" ON "logs" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "logs_owner_id_date_load_index" ON "logs" USING btree ("owner_id","date","load");--> statement-breakpoint
CREATE INDEX "logs_assignment_id_index" ON "logs" USING btree ("assignment_id") WHERE "logs"."assignment_id" is not null;--> statement-breakpoint
CREATE INDEX "rest_days_owner_id_change_number_id_index" ON "rest_days" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "rest_days_owner_id_date_index" ON "rest_days" USING btree ("owner_id","date");--> statement-breakpoint
CREATE INDEX "results_owner_id_change_number_id_index" ON "results" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE UNIQUE INDEX "results_entry_id_index" ON "results" USING btree ("entry_id") WHERE "results"."entry_id" is not null;--> statement-breakpoint
CREATE INDEX "results_personal_records_index" ON "results" USING btree ("owner_id") WHERE "results"."is_pr";--> statement-breakpoint
CREATE INDEX "results_owner_id_date_index" ON "results" USING btree ("owner_id","date");--> statement-breakpoint
CREATE INDEX "timer_presets_owner_id_change_number_id_index" ON "timer_presets" USING btree ("owner_id","change_number","id");--> statement-breakpoint
CREATE INDEX "coachings_coach_id_index" ON "coachings" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "memberships_athlete_id_index" ON "memberships" USING btree ("athlete_id");--> statement-breakpoint
CREATE INDEX "removals_coach_id_index" ON "removals" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "teams_coach_id_index" ON "teams" USING btree ("coach_id");