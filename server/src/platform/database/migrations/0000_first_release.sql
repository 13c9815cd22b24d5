CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"sealed_answer" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key_fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"phone" text,
	"notify_prefs" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "notification_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"channel" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "wrong_sign_ins" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connection_warnings" (
	"connection_id" uuid NOT NULL,
	"message" text NOT NULL,
	CONSTRAINT "connection_warnings_connection_id_message_pk" PRIMARY KEY("connection_id","message")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"marketplace" text NOT NULL,
	"status" text NOT NULL,
	"simulated" boolean NOT NULL,
	"sealed_credentials" text,
	"refreshing_until" timestamp with time zone,
	"last_sync_at" timestamp (3) with time zone,
	"last_error" text,
	"failing_since" timestamp (3) with time zone,
	"order_cursor" text,
	"payout_cursor" text,
	"poll_orders_at" timestamp (3) with time zone,
	"poll_payouts_at" timestamp (3) with time zone,
	"lease_id" uuid,
	"lease_until" timestamp with time zone,
	"reserved_until" timestamp with time zone,
	CONSTRAINT "connections_accountId_marketplace_unique" UNIQUE("account_id","marketplace")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"venue_city" text,
	"venue_time_zone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"external_ids" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"event_starts_at" timestamp (3) with time zone NOT NULL,
	"section" text NOT NULL,
	"row" text NOT NULL,
	"price_level" text,
	"seat_from" integer,
	"seat_to" integer,
	"quantity_total" integer NOT NULL,
	"quantity_available" integer NOT NULL,
	"free_runs" jsonb NOT NULL,
	"split" text NOT NULL,
	"ticket_type" text NOT NULL,
	"cost_each" numeric(14, 2) NOT NULL,
	"price" numeric(14, 2) NOT NULL,
	"floor" numeric(14, 2) NOT NULL,
	"ceiling" numeric(14, 2),
	"notes" text,
	"pricing_rule_id" uuid,
	"paused" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"state" text NOT NULL,
	"targets" jsonb NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_available" CHECK ("listings"."quantity_available" between 0 and "listings"."quantity_total")
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"old_price" numeric(14, 2) NOT NULL,
	"new_price" numeric(14, 2) NOT NULL,
	"reason" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offers_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"listing_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"marketplace" text NOT NULL,
	"external_id" text,
	"state" text DEFAULT 'pending' NOT NULL,
	"listed" boolean DEFAULT false NOT NULL,
	"pushed_price" numeric(14, 2),
	"pushed_quantity" integer DEFAULT 0 NOT NULL,
	"pushed_run" jsonb,
	"failures" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "offers_listingId_connectionId_unique" UNIQUE("listing_id","connection_id")
);
--> statement-breakpoint
CREATE TABLE "push_requests" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_requests_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"offer_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "airbill_files" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_search" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"words" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"marketplace" text NOT NULL,
	"simulated" boolean NOT NULL,
	"external_order_id" text NOT NULL,
	"sold" jsonb NOT NULL,
	"method" text NOT NULL,
	"cost_each" numeric(14, 2) NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"quantity" integer NOT NULL,
	"seats" jsonb NOT NULL,
	"payout_expected" numeric(14, 2) NOT NULL,
	"payout_id" uuid,
	"buyer" jsonb NOT NULL,
	"revision" integer NOT NULL,
	"finish_on_site" boolean NOT NULL,
	"marketplace_label" boolean NOT NULL,
	"state" text NOT NULL,
	"reject_reason" text,
	"oversold" boolean NOT NULL,
	"seats_held_back" boolean NOT NULL,
	"claim" jsonb,
	"started" boolean NOT NULL,
	"history" jsonb NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"deadline_estimated" boolean NOT NULL,
	"alerted_hours" integer,
	"alert_due_at" timestamp (3) with time zone,
	"queue_at" timestamp (3) with time zone,
	"closed_tab" text GENERATED ALWAYS AS (case state when 'new' then null when 'accepted' then null when 'cancelled' then 'rejected' else state end) STORED,
	"acceptance" text NOT NULL,
	"decision" jsonb,
	"delivery_input" jsonb NOT NULL,
	"reference_hash" text,
	"delivery_status" text,
	"delivery_message" text,
	"delivery_unanswered" boolean NOT NULL,
	"send_at" timestamp (3) with time zone,
	"send_attempts" integer NOT NULL,
	"send_serial" integer NOT NULL,
	CONSTRAINT "orders_connectionId_externalOrderId_unique" UNIQUE("connection_id","external_order_id")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"marketplace" text NOT NULL,
	"simulated" boolean NOT NULL,
	"external_payout_id" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"received_at" date NOT NULL,
	"adjustments" jsonb NOT NULL,
	"state" text NOT NULL,
	"note" text,
	CONSTRAINT "payouts_connectionId_externalPayoutId_unique" UNIQUE("connection_id","external_payout_id")
);
--> statement-breakpoint
CREATE TABLE "pricing_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"strategy" text NOT NULL,
	"step" numeric(14, 2) NOT NULL,
	"zone" text NOT NULL,
	"interval_min" integer NOT NULL,
	"active" boolean NOT NULL,
	"last_run_at" timestamp (3) with time zone,
	"next_run_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "simulated_behaviours" (
	"connection_id" uuid NOT NULL,
	"behaviour" jsonb NOT NULL,
	CONSTRAINT "simulated_behaviours_connection_id_pk" PRIMARY KEY("connection_id")
);
--> statement-breakpoint
CREATE TABLE "simulated_comparables" (
	"connection_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"section_key" text NOT NULL,
	"price_level" text,
	"price" numeric(14, 2) NOT NULL,
	CONSTRAINT "simulated_comparables_pk" PRIMARY KEY("connection_id","event_id","section_key")
);
--> statement-breakpoint
CREATE TABLE "simulated_deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "simulated_deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"connection_id" uuid NOT NULL,
	"external_order_id" text NOT NULL,
	"sealed_delivery" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "simulated_listings" (
	"connection_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"quantity" integer NOT NULL,
	"price" numeric(14, 2) NOT NULL,
	CONSTRAINT "simulated_listings_connection_id_listing_id_pk" PRIMARY KEY("connection_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "simulated_orders" (
	"connection_id" uuid NOT NULL,
	"external_order_id" text NOT NULL,
	"cancelled" boolean NOT NULL,
	CONSTRAINT "simulated_orders_connection_id_external_order_id_pk" PRIMARY KEY("connection_id","external_order_id")
);
--> statement-breakpoint
CREATE TABLE "barcodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"seat" integer,
	"sealed_code" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_ending" text NOT NULL,
	"format" text NOT NULL,
	"status" text NOT NULL,
	"order_id" uuid,
	"reveals" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "barcodes_unique_code" UNIQUE("account_id","code_hash")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tickets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"listing_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"section_key" text NOT NULL,
	"row_key" text NOT NULL,
	"seat" integer,
	"order_id" uuid
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_logs" ADD CONSTRAINT "notification_logs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connection_warnings" ADD CONSTRAINT "connection_warnings_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_pricing_rule_id_pricing_rules_id_fk" FOREIGN KEY ("pricing_rule_id") REFERENCES "public"."pricing_rules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_requests" ADD CONSTRAINT "push_requests_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "airbill_files" ADD CONSTRAINT "airbill_files_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_search" ADD CONSTRAINT "order_search_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pricing_rules" ADD CONSTRAINT "pricing_rules_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_behaviours" ADD CONSTRAINT "simulated_behaviours_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_comparables" ADD CONSTRAINT "simulated_comparables_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_deliveries" ADD CONSTRAINT "simulated_deliveries_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_listings" ADD CONSTRAINT "simulated_listings_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_orders" ADD CONSTRAINT "simulated_orders_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "barcodes" ADD CONSTRAINT "barcodes_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "barcodes" ADD CONSTRAINT "barcodes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_sample_created_at_index" ON "accounts" USING btree ("sample","created_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_expires_at_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "invites_account_id_index" ON "invites" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "members_account_id_index" ON "members" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "notification_logs_member_id_sent_at_id_index" ON "notification_logs" USING btree ("member_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "wrong_sign_ins_expires_at_index" ON "wrong_sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "events_account_id_starts_at_id_index" ON "events" USING btree ("account_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "events_search_index" ON "events" USING gin (("name" || ' ' || "venue") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "listings_account_id_event_starts_at_id_index" ON "listings" USING btree ("account_id","event_starts_at","id");--> statement-breakpoint
CREATE INDEX "listings_account_id_state_event_starts_at_id_index" ON "listings" USING btree ("account_id","state","event_starts_at","id");--> statement-breakpoint
CREATE INDEX "listings_section_index" ON "listings" USING btree ("account_id",lower("section"),"event_starts_at","id");--> statement-breakpoint
CREATE INDEX "listings_event_id_index" ON "listings" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "listings_pricing_rule_id_id_index" ON "listings" USING btree ("pricing_rule_id","id");--> statement-breakpoint
CREATE INDEX "price_changes_listing_id_at_index" ON "price_changes" USING btree ("listing_id","at");--> statement-breakpoint
CREATE INDEX "offers_connection_id_number_index" ON "offers" USING btree ("connection_id","number");--> statement-breakpoint
CREATE INDEX "push_requests_connection_id_kind_due_at_index" ON "push_requests" USING btree ("connection_id","kind","due_at");--> statement-breakpoint
CREATE INDEX "push_requests_offer_id_index" ON "push_requests" USING btree ("offer_id");--> statement-breakpoint
CREATE INDEX "order_search_words_index" ON "order_search" USING gin ("words" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "orders_listing_id_index" ON "orders" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "orders_account_id_created_at_id_index" ON "orders" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_account_id_queue_at_id_index" ON "orders" USING btree ("account_id","queue_at","id") WHERE "orders"."queue_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_account_id_state_queue_at_id_index" ON "orders" USING btree ("account_id","state","queue_at","id") WHERE "orders"."queue_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_account_id_closed_tab_created_at_id_index" ON "orders" USING btree ("account_id","closed_tab","created_at","id") WHERE "orders"."closed_tab" is not null;--> statement-breakpoint
CREATE INDEX "orders_unpaid_index" ON "orders" USING btree ("account_id","created_at","id") WHERE "orders"."state" = 'completed' and "orders"."payout_id" is null;--> statement-breakpoint
CREATE INDEX "orders_connection_id_send_at_index" ON "orders" USING btree ("connection_id","send_at") WHERE "orders"."send_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_alert_due_at_index" ON "orders" USING btree ("alert_due_at") WHERE "orders"."alert_due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_reference_hash_index" ON "orders" USING btree ("reference_hash") WHERE "orders"."reference_hash" is not null;--> statement-breakpoint
CREATE INDEX "orders_payout_id_index" ON "orders" USING btree ("payout_id") WHERE "orders"."payout_id" is not null;--> statement-breakpoint
CREATE INDEX "payouts_account_id_received_at_id_index" ON "payouts" USING btree ("account_id","received_at","id");--> statement-breakpoint
CREATE INDEX "pricing_rules_account_id_index" ON "pricing_rules" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "pricing_rules_next_run_at_index" ON "pricing_rules" USING btree ("next_run_at");--> statement-breakpoint
CREATE INDEX "simulated_deliveries_order_index" ON "simulated_deliveries" USING btree ("connection_id","external_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "barcodes_one_a_seat" ON "barcodes" USING btree ("listing_id","seat") WHERE "barcodes"."status" <> 'retired';--> statement-breakpoint
CREATE INDEX "barcodes_listing_id_index" ON "barcodes" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "barcodes_order_id_index" ON "barcodes" USING btree ("order_id") WHERE "barcodes"."order_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_one_listing_a_seat" ON "tickets" USING btree ("event_id","section_key","row_key","seat") WHERE "tickets"."seat" is not null;--> statement-breakpoint
CREATE INDEX "tickets_listing_id_order_id_seat_index" ON "tickets" USING btree ("listing_id","order_id","seat");--> statement-breakpoint
CREATE INDEX "tickets_order_id_index" ON "tickets" USING btree ("order_id") WHERE "tickets"."order_id" is not null;