CREATE TYPE "public"."checklist_kind" AS ENUM('open', 'close');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('permit', 'license', 'insurance', 'contract', 'other');--> statement-breakpoint
CREATE TYPE "public"."cover_kind" AS ENUM('full', 'parts', 'labour');--> statement-breakpoint
CREATE TYPE "public"."care_period" AS ENUM('day', 'week', 'month');--> statement-breakpoint
CREATE TYPE "public"."log_kind" AS ENUM('cleaning', 'service', 'repair', 'inspection');--> statement-breakpoint
CREATE TYPE "public"."schedule_mode" AS ENUM('fixed', 'from_completion');--> statement-breakpoint
CREATE TYPE "public"."claim_state" AS ENUM('draft', 'submitted', 'approved', 'paid', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."equipment_status" AS ENUM('active', 'needs_repair', 'in_repair', 'retired');--> statement-breakpoint
CREATE TYPE "public"."pin_precision" AS ENUM('exact', 'street', 'postcode', 'town');--> statement-breakpoint
CREATE TYPE "public"."movement_reason" AS ENUM('opening', 'adjustment', 'count', 'receipt', 'import', 'unit_change');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'employee');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'deactivated');--> statement-breakpoint
CREATE TYPE "public"."photo_owner_type" AS ENUM('equipment', 'inventory', 'document', 'receipt', 'maintenance', 'fault');--> statement-breakpoint
CREATE TYPE "public"."pos_region" AS ENUM('sandbox', 'na', 'eu', 'latam');--> statement-breakpoint
CREATE TYPE "public"."equipment_use" AS ENUM('purchase', 'part');--> statement-breakpoint
CREATE TYPE "public"."extract_status" AS ENUM('pending', 'done', 'failed');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"member_id" uuid,
	"sign_in_epoch" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"link_hash" text PRIMARY KEY NOT NULL,
	"link_expires_at" timestamp(3) with time zone NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp(3) with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"sign_in_epoch" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_challenges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_counters" (
	"bucket" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "business_pricing" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"target_margin_percent" numeric DEFAULT '70' NOT NULL,
	"prices_include_tax" boolean DEFAULT false NOT NULL,
	"tax_percent" numeric DEFAULT '0' NOT NULL,
	"price_step" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "business_pricing" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"expiry_warn_days" integer DEFAULT 30 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "businesses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checklist_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"template_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" "checklist_kind" NOT NULL,
	"name" text NOT NULL,
	"steps" json NOT NULL,
	"ticks" json NOT NULL,
	CONSTRAINT "checklist_runs_templateId_date_unique" UNIQUE("template_id","date")
);
--> statement-breakpoint
ALTER TABLE "checklist_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"kind" "checklist_kind" NOT NULL,
	"name" text NOT NULL,
	"steps" json NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "checklist_templates_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "checklist_templates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"member_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "daily_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"date" date NOT NULL,
	"weather" text NOT NULL,
	"sales_notes" text NOT NULL,
	"highlights" text NOT NULL,
	"issues" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"editor_name" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "daily_logs_businessId_date_unique" UNIQUE("business_id","date")
);
--> statement-breakpoint
ALTER TABLE "daily_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"type" "document_type" DEFAULT 'other' NOT NULL,
	"title" text NOT NULL,
	"issuer" text,
	"issue_date" date,
	"expiry_date" date,
	CONSTRAINT "documents_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "warranty_covers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"equipment_id" uuid NOT NULL,
	"kind" "cover_kind" DEFAULT 'full' NOT NULL,
	"provider" text,
	"terms" text,
	"start_date" date,
	"end_date" date,
	"length_months" integer,
	"is_main" boolean DEFAULT false NOT NULL,
	CONSTRAINT "warranty_covers_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "end_or_length" CHECK (end_date is null or length_months is null)
);
--> statement-breakpoint
ALTER TABLE "warranty_covers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"equipment_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" "log_kind" DEFAULT 'service' NOT NULL,
	"instructions" text,
	"every" integer NOT NULL,
	"period" "care_period" NOT NULL,
	"mode" "schedule_mode" DEFAULT 'fixed' NOT NULL,
	"first_due" date NOT NULL,
	CONSTRAINT "care_schedules_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "every_positive" CHECK (every > 0)
);
--> statement-breakpoint
ALTER TABLE "care_schedules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"category" text,
	"make" text,
	"model" text,
	"serial" text,
	"location" text,
	"notes" text,
	"purchase_date" date,
	CONSTRAINT "equipment_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "equipment" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "faults" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"equipment_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	"note" text NOT NULL,
	"member_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	"repair_log_id" uuid,
	CONSTRAINT "faults_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "faults" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maintenance_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"equipment_id" uuid NOT NULL,
	"kind" "log_kind" NOT NULL,
	"date" date NOT NULL,
	"description" text NOT NULL,
	"schedule_id" uuid,
	"early_for" date,
	"member_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "maintenance_logs_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "maintenance_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "warranty_claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"reference" text,
	"state" "claim_state" DEFAULT 'draft' NOT NULL,
	"amount_recovered" numeric
);
--> statement-breakpoint
ALTER TABLE "warranty_claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "equipment_finances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"purchase_price" numeric,
	"current_value" numeric,
	"useful_life_months" integer,
	"salvage_value" numeric,
	"vendor_id" uuid,
	"receipt_id" uuid,
	"from_receipt" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "equipment_finances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maintenance_costs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"cost" numeric,
	"vendor_id" uuid,
	"receipt_id" uuid
);
--> statement-breakpoint
ALTER TABLE "maintenance_costs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "status_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"equipment_id" uuid NOT NULL,
	"status" "equipment_status" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"fault_id" uuid,
	"repair_log_id" uuid,
	"member_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	CONSTRAINT "status_changes_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "status_changes_businessId_equipmentId_at_unique" UNIQUE("business_id","equipment_id","at"),
	CONSTRAINT "status_changes_businessId_faultId_unique" UNIQUE("business_id","fault_id"),
	CONSTRAINT "status_changes_businessId_repairLogId_unique" UNIQUE("business_id","repair_log_id")
);
--> statement-breakpoint
ALTER TABLE "status_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "event_assignments" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"event_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "event_assignments_event_id_member_id_pk" PRIMARY KEY("event_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "event_assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"precision" "pin_precision",
	"place" text,
	"landmarks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "events_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "ends_after_start" CHECK (ends_at > starts_at)
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"title" text NOT NULL,
	"target_date" date,
	"progress" integer DEFAULT 0 NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	CONSTRAINT "goals_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "progress_is_a_percentage" CHECK (progress between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "goals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inventory_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"unit" text NOT NULL,
	"reorder_level" numeric NOT NULL,
	"adjust_step" numeric NOT NULL,
	"density" numeric,
	"unit_sizes" json NOT NULL,
	"yield_percent" numeric NOT NULL,
	"is_packaging" boolean NOT NULL,
	CONSTRAINT "inventory_items_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "step_is_positive" CHECK (adjust_step > 0)
);
--> statement-breakpoint
ALTER TABLE "inventory_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "item_costs" (
	"inventory_item_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"vendor_id" uuid,
	"pack" json,
	"unit_cost" numeric
);
--> statement-breakpoint
ALTER TABLE "item_costs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "item_prices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"inventory_item_id" uuid NOT NULL,
	"date" date NOT NULL,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"price" numeric NOT NULL,
	"count" integer,
	"vendor_id" uuid,
	"receipt_id" uuid,
	CONSTRAINT "pack_is_not_empty" CHECK (quantity > 0)
);
--> statement-breakpoint
ALTER TABLE "item_prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"inventory_item_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"counted_at" timestamp(3) with time zone,
	"movement_count" integer NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stock_is_not_negative" CHECK (quantity >= 0)
);
--> statement-breakpoint
ALTER TABLE "stock_levels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"inventory_item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"reason" "movement_reason" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"member_name" text NOT NULL,
	"unit" text NOT NULL,
	"asked" numeric NOT NULL,
	"applied" numeric NOT NULL,
	"quantity_after" numeric NOT NULL,
	"superseded" boolean NOT NULL,
	"receipt_id" uuid,
	CONSTRAINT "stock_movements_inventoryItemId_position_unique" UNIQUE("inventory_item_id","position")
);
--> statement-breakpoint
ALTER TABLE "stock_movements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "availability" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"member_id" uuid NOT NULL,
	"weekday" smallint NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	CONSTRAINT "is_a_slot" CHECK (weekday between 0 and 6 and start_time < end_time)
);
--> statement-breakpoint
ALTER TABLE "availability" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"role" "member_role" DEFAULT 'employee' NOT NULL,
	"pay_rate" numeric,
	"status" "member_status" DEFAULT 'invited' NOT NULL,
	"sign_in_epoch" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"body" text NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"owner_type" "photo_owner_type" NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"equipment_id" uuid GENERATED ALWAYS AS (case when owner_type = 'equipment' then owner_id end) STORED,
	"inventory_id" uuid GENERATED ALWAYS AS (case when owner_type = 'inventory' then owner_id end) STORED,
	"document_id" uuid GENERATED ALWAYS AS (case when owner_type = 'document' then owner_id end) STORED,
	"receipt_id" uuid GENERATED ALWAYS AS (case when owner_type = 'receipt' then owner_id end) STORED,
	"maintenance_id" uuid GENERATED ALWAYS AS (case when owner_type = 'maintenance' then owner_id end) STORED,
	"fault_id" uuid GENERATED ALWAYS AS (case when owner_type = 'fault' then owner_id end) STORED,
	CONSTRAINT "photos_storageKey_unique" UNIQUE("storage_key"),
	CONSTRAINT "photos_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pos_links" (
	"business_id" uuid PRIMARY KEY DEFAULT current_business_id() NOT NULL,
	"region" "pos_region" NOT NULL,
	"merchant_id" text NOT NULL,
	"merchant_name" text NOT NULL,
	"sealed_token" text NOT NULL,
	"connected_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pos_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"receipt_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"description" text NOT NULL,
	"qty" numeric NOT NULL,
	"unit_price" numeric NOT NULL,
	"line_total" numeric NOT NULL,
	CONSTRAINT "receipt_lines_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "receipt_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipt_links" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"line_id" uuid PRIMARY KEY NOT NULL,
	"inventory_item_id" uuid,
	"pack_quantity" numeric,
	"pack_unit" text,
	"equipment_id" uuid,
	"equipment_use" "equipment_use"
);
--> statement-breakpoint
ALTER TABLE "receipt_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"vendor_id" uuid,
	"date" date NOT NULL,
	"subtotal" numeric,
	"tax" numeric,
	"total" numeric,
	"extract_status" "extract_status" DEFAULT 'pending' NOT NULL,
	"apply_to_stock" boolean DEFAULT false NOT NULL,
	"saved_at" timestamp(3) with time zone,
	CONSTRAINT "receipts_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"yield_quantity" numeric NOT NULL,
	"yield_unit" text NOT NULL,
	"density_g_per_ml" numeric,
	"unit_sizes" jsonb NOT NULL,
	"method" text NOT NULL,
	"archived" boolean NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "batches_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "yield" CHECK (yield_quantity > 0)
);
--> statement-breakpoint
ALTER TABLE "batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"method" text NOT NULL,
	"archived" boolean NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "menu_items_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "menu_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "menu_options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"upcharge" numeric NOT NULL,
	"from_item_id" uuid,
	"from_batch_id" uuid,
	"to_item_id" uuid,
	"to_batch_id" uuid,
	"version" integer NOT NULL,
	CONSTRAINT "menu_options_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "swap" CHECK ((num_nonnulls(from_item_id, from_batch_id), num_nonnulls(to_item_id, to_batch_id)) in ((0, 0), (1, 1)))
);
--> statement-breakpoint
ALTER TABLE "menu_options" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "menu_sizes" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"menu_item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"price" numeric NOT NULL,
	CONSTRAINT "menu_sizes_business_id_menu_item_id_position_pk" PRIMARY KEY("business_id","menu_item_id","position"),
	CONSTRAINT "price" CHECK (price >= 0)
);
--> statement-breakpoint
ALTER TABLE "menu_sizes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "menu_targets" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"menu_item_id" uuid NOT NULL,
	"target_margin_percent" numeric NOT NULL,
	CONSTRAINT "menu_targets_business_id_menu_item_id_pk" PRIMARY KEY("business_id","menu_item_id")
);
--> statement-breakpoint
ALTER TABLE "menu_targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "offered_options" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"menu_item_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	CONSTRAINT "offered_options_business_id_menu_item_id_option_id_pk" PRIMARY KEY("business_id","menu_item_id","option_id")
);
--> statement-breakpoint
ALTER TABLE "offered_options" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recipe_lines" (
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"menu_item_id" uuid,
	"parent_batch_id" uuid,
	"option_id" uuid,
	"size" integer NOT NULL,
	"position" integer NOT NULL,
	"inventory_item_id" uuid,
	"batch_id" uuid,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	CONSTRAINT "one_recipe" CHECK (num_nonnulls(menu_item_id, parent_batch_id, option_id) = 1),
	CONSTRAINT "one_source" CHECK (num_nonnulls(inventory_item_id, batch_id) = 1),
	CONSTRAINT "quantity" CHECK (quantity > 0)
);
--> statement-breakpoint
ALTER TABLE "recipe_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vendors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid DEFAULT current_business_id() NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"notes" text,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vendors_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "vendors" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_pricing" ADD CONSTRAINT "business_pricing_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_runs" ADD CONSTRAINT "checklist_runs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_runs" ADD CONSTRAINT "template_id_fk" FOREIGN KEY ("business_id","template_id") REFERENCES "public"."checklist_templates"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_templates" ADD CONSTRAINT "checklist_templates_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_logs" ADD CONSTRAINT "daily_logs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_logs" ADD CONSTRAINT "author_id_fk" FOREIGN KEY ("business_id","author_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranty_covers" ADD CONSTRAINT "warranty_covers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranty_covers" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_schedules" ADD CONSTRAINT "care_schedules_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_schedules" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "faults_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "repair_log_id_fk" FOREIGN KEY ("business_id","repair_log_id") REFERENCES "public"."maintenance_logs"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "faults" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_logs" ADD CONSTRAINT "maintenance_logs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_logs" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_logs" ADD CONSTRAINT "schedule_id_fk" FOREIGN KEY ("business_id","schedule_id") REFERENCES "public"."care_schedules"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_logs" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranty_claims" ADD CONSTRAINT "warranty_claims_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranty_claims" ADD CONSTRAINT "id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."faults"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment_finances" ADD CONSTRAINT "equipment_finances_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment_finances" ADD CONSTRAINT "id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment_finances" ADD CONSTRAINT "vendor_id_fk" FOREIGN KEY ("business_id","vendor_id") REFERENCES "public"."vendors"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_costs" ADD CONSTRAINT "maintenance_costs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_costs" ADD CONSTRAINT "id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."maintenance_logs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_costs" ADD CONSTRAINT "vendor_id_fk" FOREIGN KEY ("business_id","vendor_id") REFERENCES "public"."vendors"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "status_changes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "fault_id_fk" FOREIGN KEY ("business_id","fault_id") REFERENCES "public"."faults"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "repair_log_id_fk" FOREIGN KEY ("business_id","repair_log_id") REFERENCES "public"."maintenance_logs"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_assignments" ADD CONSTRAINT "event_assignments_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_assignments" ADD CONSTRAINT "event_id_fk" FOREIGN KEY ("business_id","event_id") REFERENCES "public"."events"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_assignments" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_costs" ADD CONSTRAINT "item_costs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_costs" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_costs" ADD CONSTRAINT "vendor_id_fk" FOREIGN KEY ("business_id","vendor_id") REFERENCES "public"."vendors"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_prices" ADD CONSTRAINT "item_prices_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_prices" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_prices" ADD CONSTRAINT "vendor_id_fk" FOREIGN KEY ("business_id","vendor_id") REFERENCES "public"."vendors"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "author_id_fk" FOREIGN KEY ("business_id","author_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "inventory_id_fk" FOREIGN KEY ("business_id","inventory_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "document_id_fk" FOREIGN KEY ("business_id","document_id") REFERENCES "public"."documents"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "receipt_id_fk" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."receipts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "maintenance_id_fk" FOREIGN KEY ("business_id","maintenance_id") REFERENCES "public"."maintenance_logs"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "fault_id_fk" FOREIGN KEY ("business_id","fault_id") REFERENCES "public"."faults"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pos_links" ADD CONSTRAINT "pos_links_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_id_fk" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."receipts"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_links" ADD CONSTRAINT "receipt_links_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_links" ADD CONSTRAINT "line_id_fk" FOREIGN KEY ("business_id","line_id") REFERENCES "public"."receipt_lines"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_links" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_links" ADD CONSTRAINT "equipment_id_fk" FOREIGN KEY ("business_id","equipment_id") REFERENCES "public"."equipment"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "vendor_id_fk" FOREIGN KEY ("business_id","vendor_id") REFERENCES "public"."vendors"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_options" ADD CONSTRAINT "menu_options_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_options" ADD CONSTRAINT "from_item_id_fk" FOREIGN KEY ("business_id","from_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_options" ADD CONSTRAINT "from_batch_id_fk" FOREIGN KEY ("business_id","from_batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_options" ADD CONSTRAINT "to_item_id_fk" FOREIGN KEY ("business_id","to_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_options" ADD CONSTRAINT "to_batch_id_fk" FOREIGN KEY ("business_id","to_batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_sizes" ADD CONSTRAINT "menu_sizes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_sizes" ADD CONSTRAINT "menu_item_id_fk" FOREIGN KEY ("business_id","menu_item_id") REFERENCES "public"."menu_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_targets" ADD CONSTRAINT "menu_targets_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_targets" ADD CONSTRAINT "menu_item_id_fk" FOREIGN KEY ("business_id","menu_item_id") REFERENCES "public"."menu_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offered_options" ADD CONSTRAINT "offered_options_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offered_options" ADD CONSTRAINT "menu_item_id_fk" FOREIGN KEY ("business_id","menu_item_id") REFERENCES "public"."menu_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offered_options" ADD CONSTRAINT "option_id_fk" FOREIGN KEY ("business_id","option_id") REFERENCES "public"."menu_options"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "recipe_lines_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "menu_item_id_fk" FOREIGN KEY ("business_id","menu_item_id") REFERENCES "public"."menu_items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "parent_batch_id_fk" FOREIGN KEY ("business_id","parent_batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "option_id_fk" FOREIGN KEY ("business_id","option_id") REFERENCES "public"."menu_options"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "inventory_item_id_fk" FOREIGN KEY ("business_id","inventory_item_id") REFERENCES "public"."inventory_items"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_lines" ADD CONSTRAINT "batch_id_fk" FOREIGN KEY ("business_id","batch_id") REFERENCES "public"."batches"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendors" ADD CONSTRAINT "vendors_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_challenges_email_index" ON "sign_in_challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "checklist_runs_business_id_date_index" ON "checklist_runs" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "warranty_covers_business_id_equipment_id_index" ON "warranty_covers" USING btree ("business_id","equipment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_main_cover" ON "warranty_covers" USING btree ("equipment_id") WHERE is_main;--> statement-breakpoint
CREATE INDEX "care_schedules_business_id_equipment_id_index" ON "care_schedules" USING btree ("business_id","equipment_id");--> statement-breakpoint
CREATE INDEX "faults_business_id_equipment_id_index" ON "faults" USING btree ("business_id","equipment_id");--> statement-breakpoint
CREATE INDEX "faults_business_id_repair_log_id_index" ON "faults" USING btree ("business_id","repair_log_id");--> statement-breakpoint
CREATE INDEX "maintenance_logs_business_id_equipment_id_date_id_index" ON "maintenance_logs" USING btree ("business_id","equipment_id","date","id");--> statement-breakpoint
CREATE INDEX "maintenance_logs_business_id_schedule_id_date_early_for_index" ON "maintenance_logs" USING btree ("business_id","schedule_id","date","early_for");--> statement-breakpoint
CREATE INDEX "maintenance_costs_receipt_id_index" ON "maintenance_costs" USING btree ("receipt_id");--> statement-breakpoint
CREATE INDEX "event_assignments_member_id_index" ON "event_assignments" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "events_by_end" ON "events" USING btree ("business_id","ends_at");--> statement-breakpoint
CREATE INDEX "item_prices_inventory_item_id_date_index" ON "item_prices" USING btree ("inventory_item_id","date");--> statement-breakpoint
CREATE INDEX "item_prices_receipt_id_index" ON "item_prices" USING btree ("receipt_id") WHERE receipt_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_receipt_id_index" ON "stock_movements" USING btree ("receipt_id") WHERE receipt_id is not null;--> statement-breakpoint
CREATE INDEX "availability_business_id_member_id_index" ON "availability" USING btree ("business_id","member_id");--> statement-breakpoint
CREATE INDEX "notes_business_id_created_at_index" ON "notes" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE INDEX "photos_owner_id_sort_order_index" ON "photos" USING btree ("owner_id","sort_order");--> statement-breakpoint
CREATE INDEX "receipt_lines_receipt_id_position_index" ON "receipt_lines" USING btree ("receipt_id","position");--> statement-breakpoint
CREATE INDEX "receipt_links_inventory_item_id_index" ON "receipt_links" USING btree ("inventory_item_id");--> statement-breakpoint
CREATE INDEX "receipt_links_equipment_id_index" ON "receipt_links" USING btree ("equipment_id");--> statement-breakpoint
CREATE INDEX "receipts_business_id_date_id_index" ON "receipts" USING btree ("business_id","date","id");--> statement-breakpoint
CREATE INDEX "recipe_lines_business_id_menu_item_id_index" ON "recipe_lines" USING btree ("business_id","menu_item_id");--> statement-breakpoint
CREATE INDEX "recipe_lines_business_id_parent_batch_id_index" ON "recipe_lines" USING btree ("business_id","parent_batch_id");--> statement-breakpoint
CREATE INDEX "recipe_lines_business_id_option_id_index" ON "recipe_lines" USING btree ("business_id","option_id");--> statement-breakpoint
CREATE POLICY "server_only" ON "sessions" AS PERMISSIVE FOR ALL TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "server_only" ON "sign_in_challenges" AS PERMISSIVE FOR ALL TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "server_only" ON "sign_in_counters" AS PERMISSIVE FOR ALL TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "business_pricing" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "business_pricing" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (false);--> statement-breakpoint
CREATE POLICY "updates" ON "business_pricing" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "business_pricing" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "businesses" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "businesses" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (false);--> statement-breakpoint
CREATE POLICY "updates" ON "businesses" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "businesses" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "checklist_runs" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "checklist_runs" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "checklist_runs" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "checklist_runs" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "checklist_templates" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "checklist_templates" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "checklist_templates" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "checklist_templates" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "idempotency_keys" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()) and (member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "inserts" ON "idempotency_keys" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and (member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "updates" ON "idempotency_keys" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and (member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "deletes" ON "idempotency_keys" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "daily_logs" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "daily_logs" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "daily_logs" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "daily_logs" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "documents" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "documents" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "documents" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "documents" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "warranty_covers" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "warranty_covers" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "warranty_covers" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "warranty_covers" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "care_schedules" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "care_schedules" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "care_schedules" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "care_schedules" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "equipment" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "equipment" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "equipment" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "equipment" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "faults" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "faults" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or (member_id = (select current_member_id()) and resolved_at is null and not ((select status from status_changes where equipment_id = faults.equipment_id order by at desc limit 1) is not distinct from 'retired'))));--> statement-breakpoint
CREATE POLICY "updates" ON "faults" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "faults" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "maintenance_logs" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "maintenance_logs" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or (member_id = (select current_member_id()) and received_at = now())));--> statement-breakpoint
CREATE POLICY "updates" ON "maintenance_logs" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "maintenance_logs" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or (member_id = (select current_member_id()) and received_at > now() - interval '15 minutes')));--> statement-breakpoint
CREATE POLICY "reads" ON "warranty_claims" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "warranty_claims" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "warranty_claims" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "warranty_claims" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "equipment_finances" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "equipment_finances" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "equipment_finances" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "equipment_finances" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "maintenance_costs" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "maintenance_costs" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "maintenance_costs" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "maintenance_costs" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "status_changes" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "status_changes" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or (status = 'needs_repair' and member_id = (select current_member_id()) and exists (select from faults where faults.id = fault_id and faults.equipment_id = status_changes.equipment_id and resolved_at is null and member_id = (select current_member_id())))));--> statement-breakpoint
CREATE POLICY "updates" ON "status_changes" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "status_changes" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "event_assignments" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "inserts" ON "event_assignments" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "event_assignments" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "event_assignments" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "events" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or id in (select event_id from event_assignments where member_id = (select current_member_id()))));--> statement-breakpoint
CREATE POLICY "inserts" ON "events" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "events" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "events" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "goals" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "goals" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "goals" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "goals" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "inventory_items" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "inventory_items" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "inventory_items" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "inventory_items" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "item_costs" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "item_costs" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "item_costs" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "item_costs" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "item_prices" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "item_prices" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "item_prices" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "item_prices" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "stock_levels" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "stock_levels" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "stock_levels" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "stock_levels" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "stock_movements" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "stock_movements" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and (member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "updates" ON "stock_movements" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "deletes" ON "stock_movements" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "availability" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "inserts" ON "availability" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "updates" ON "availability" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "deletes" ON "availability" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or member_id = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "reads" ON "members" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "members" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "members" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "members" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "notes" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "notes" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "notes" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "notes" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "photos" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or owner_type in ('equipment', 'inventory', 'maintenance', 'fault')));--> statement-breakpoint
CREATE POLICY "inserts" ON "photos" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or exists (select from maintenance_logs record where record.id = maintenance_id and record.member_id = (select current_member_id())) or exists (select from faults record where record.id = fault_id and record.member_id = (select current_member_id()))));--> statement-breakpoint
CREATE POLICY "updates" ON "photos" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or exists (select from maintenance_logs record where record.id = maintenance_id and record.member_id = (select current_member_id())) or exists (select from faults record where record.id = fault_id and record.member_id = (select current_member_id()))));--> statement-breakpoint
CREATE POLICY "deletes" ON "photos" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select current_business_id()) and ((select owned_business_id()) is not null or exists (select from maintenance_logs record where record.id = maintenance_id and record.member_id = (select current_member_id())) or exists (select from faults record where record.id = fault_id and record.member_id = (select current_member_id()))));--> statement-breakpoint
CREATE POLICY "reads" ON "pos_links" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "pos_links" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "pos_links" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "pos_links" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "receipt_lines" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "receipt_lines" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "receipt_lines" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "receipt_lines" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "receipt_links" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "receipt_links" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "receipt_links" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "receipt_links" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "receipts" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "receipts" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "receipts" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "receipts" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "batches" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "batches" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "batches" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "batches" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "menu_items" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "menu_items" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "menu_items" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "menu_items" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "menu_options" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "menu_options" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "menu_options" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "menu_options" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "menu_sizes" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "menu_sizes" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "menu_sizes" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "menu_sizes" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "menu_targets" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "menu_targets" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "menu_targets" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "menu_targets" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "offered_options" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "offered_options" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "offered_options" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "offered_options" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "reads" ON "recipe_lines" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select current_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "recipe_lines" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "recipe_lines" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "recipe_lines" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "server_only" ON "media_files" AS PERMISSIVE FOR ALL TO "coffee_cart_member" USING (false);--> statement-breakpoint
CREATE POLICY "reads" ON "vendors" AS PERMISSIVE FOR SELECT TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "inserts" ON "vendors" AS PERMISSIVE FOR INSERT TO "coffee_cart_member" WITH CHECK (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "updates" ON "vendors" AS PERMISSIVE FOR UPDATE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));--> statement-breakpoint
CREATE POLICY "deletes" ON "vendors" AS PERMISSIVE FOR DELETE TO "coffee_cart_member" USING (business_id = (select owned_business_id()));