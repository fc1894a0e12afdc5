CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "attachments_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "board_elements" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"sheet_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"item_id" uuid,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"w" double precision NOT NULL,
	"h" double precision NOT NULL,
	"content" jsonb NOT NULL,
	"parent_id" uuid,
	"group_id" text,
	"collapsed" boolean NOT NULL,
	"order" double precision NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "board_elements_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "companion_permissions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"create_items" boolean NOT NULL,
	"edit_items" boolean NOT NULL,
	"delete_items" boolean NOT NULL,
	"read_attachments" boolean NOT NULL,
	CONSTRAINT "companion_permissions_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "companion_requests" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"input" text NOT NULL,
	"attachments" jsonb NOT NULL,
	"state" text NOT NULL,
	"reply_text" text NOT NULL,
	"result_cards" jsonb NOT NULL,
	"card_resolutions" jsonb NOT NULL,
	CONSTRAINT "companion_requests_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "day_closes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"date" date NOT NULL,
	"mood" integer NOT NULL,
	"note" text NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "day_closes_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid,
	"archived_at" timestamp with time zone,
	CONSTRAINT "folders_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" jsonb,
	"status" text NOT NULL,
	"status_before_archive" text,
	"column_status_id" text,
	"priority" text NOT NULL,
	"due_at" timestamp with time zone,
	"all_day" boolean NOT NULL,
	"let_go_reason" text,
	"closed_at" timestamp with time zone,
	"tags" jsonb NOT NULL,
	"linked_item_ids" jsonb NOT NULL,
	"routine_rule" jsonb,
	"routine_rule_history" jsonb NOT NULL,
	"alarm_at" timestamp with time zone,
	"place" jsonb,
	"photos" jsonb NOT NULL,
	CONSTRAINT "items_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"title" text NOT NULL,
	"theme_id" text NOT NULL,
	"content" jsonb,
	"photos" jsonb NOT NULL,
	CONSTRAINT "pages_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"folder_id" uuid,
	"title" text NOT NULL,
	"color" text NOT NULL,
	"is_public" boolean NOT NULL,
	"share_slug" text,
	"pending_transfer_to" text,
	"last_opened_at" timestamp with time zone,
	"archived_at" timestamp with time zone,
	CONSTRAINT "projects_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "record_fields" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"kind" text NOT NULL,
	"order" double precision NOT NULL,
	CONSTRAINT "record_fields_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"date" date NOT NULL,
	"values" jsonb NOT NULL,
	CONSTRAINT "records_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "retrospectives" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"text" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "retrospectives_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "routine_logs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"date" date NOT NULL,
	"done" boolean NOT NULL,
	"skipped" boolean NOT NULL,
	CONSTRAINT "routine_logs_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "sheets" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"field_writes" jsonb NOT NULL,
	"json_length" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"order" double precision NOT NULL,
	"columns" jsonb NOT NULL,
	"mode" text NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "sheets_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "processed_mutations" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "processed_mutations_pkey" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "sync_epochs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_pkey" PRIMARY KEY("owner_id","entity_id","entity_type")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_elements" ADD CONSTRAINT "board_elements_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companion_permissions" ADD CONSTRAINT "companion_permissions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companion_requests" ADD CONSTRAINT "companion_requests_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "day_closes_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_fields" ADD CONSTRAINT "record_fields_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retrospectives" ADD CONSTRAINT "retrospectives_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_logs" ADD CONSTRAINT "routine_logs_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheets" ADD CONSTRAINT "sheets_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processed_mutations" ADD CONSTRAINT "processed_mutations_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "board_elements_revision" ON "board_elements" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "board_elements_deleted" ON "board_elements" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "board_elements_sheet" ON "board_elements" USING btree ("owner_id","sheet_id");--> statement-breakpoint
CREATE INDEX "companion_permissions_revision" ON "companion_permissions" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "companion_permissions_deleted" ON "companion_permissions" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "companion_requests_revision" ON "companion_requests" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "companion_requests_deleted" ON "companion_requests" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "day_closes_revision" ON "day_closes" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "day_closes_deleted" ON "day_closes" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "folders_revision" ON "folders" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "folders_deleted" ON "folders" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "items_revision" ON "items" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "items_deleted" ON "items" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "items_open" ON "items" USING btree ("owner_id","due_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "pages_revision" ON "pages" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "pages_deleted" ON "pages" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "projects_revision" ON "projects" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "projects_deleted" ON "projects" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "projects_share_slug" ON "projects" USING btree ("share_slug");--> statement-breakpoint
CREATE INDEX "record_fields_revision" ON "record_fields" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "record_fields_deleted" ON "record_fields" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "records_revision" ON "records" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "records_deleted" ON "records" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "retrospectives_revision" ON "retrospectives" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "retrospectives_deleted" ON "retrospectives" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "routine_logs_revision" ON "routine_logs" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "routine_logs_deleted" ON "routine_logs" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "sheets_revision" ON "sheets" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "sheets_deleted" ON "sheets" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "tombstones_revision" ON "tombstones" USING btree ("owner_id","revision");