CREATE TYPE "public"."article_category" AS ENUM('news', 'editorial', 'feature');--> statement-breakpoint
CREATE TYPE "public"."audition_response" AS ENUM('pending', 'attending', 'declined');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('option', 'confirmed', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."check_in_flag" AS ENUM('ok', 'far', 'no_location');--> statement-breakpoint
CREATE TYPE "public"."check_in_review_status" AS ENUM('pending', 'accepted', 'disputed');--> statement-breakpoint
CREATE TYPE "public"."enquiry_status" AS ENUM('new', 'in_progress', 'converted', 'closed');--> statement-breakpoint
CREATE TYPE "public"."enquiry_usage" AS ENUM('editorial', 'commercial', 'e-commerce', 'campaign', 'other');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('photo', 'video');--> statement-breakpoint
CREATE TYPE "public"."media_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."division" AS ENUM('women', 'men', 'talent', 'creators', 'new_faces');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('talent', 'staff', 'admin');--> statement-breakpoint
CREATE TABLE "article_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"article_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"variant_widths" integer[] NOT NULL,
	"thumb_hash" text NOT NULL,
	"focal_x" real NOT NULL,
	"unused_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"category" "article_category" NOT NULL,
	"body" jsonb NOT NULL,
	"cover_image_id" uuid,
	"published" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"audition_id" uuid NOT NULL,
	"model_id" uuid NOT NULL,
	"response" "audition_response" DEFAULT 'pending' NOT NULL,
	CONSTRAINT "assignments_audition_model_unique" UNIQUE("audition_id","model_id")
);
--> statement-breakpoint
CREATE TABLE "auditions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"brief" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"place" text NOT NULL,
	"bring" text DEFAULT '' NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "name_only_models" (
	"model_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"enquiry_id" uuid,
	"title" text NOT NULL,
	"call_date" date NOT NULL,
	"call_time" timestamp (3) with time zone NOT NULL,
	"wrap_time" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"location_name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"rate" numeric(12, 2),
	"currency" text DEFAULT 'INR' NOT NULL,
	"contact_role" text DEFAULT '' NOT NULL,
	"wardrobe" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"status" "booking_status" NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "bookings_wrap_after_call" CHECK ("bookings"."wrap_time" > "bookings"."call_time")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"model_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"distance_m" integer,
	"mocked" boolean DEFAULT false NOT NULL,
	"flag" "check_in_flag" NOT NULL,
	"review_status" "check_in_review_status" NOT NULL,
	CONSTRAINT "check_ins_bookingId_unique" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company" text NOT NULL,
	"contact_name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"gstin" text,
	"notes" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enquiries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ref_code" text NOT NULL,
	"name" text NOT NULL,
	"company" text,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"date_from" date NOT NULL,
	"date_to" date NOT NULL,
	"city" text NOT NULL,
	"usage" "enquiry_usage" NOT NULL,
	"budget_note" text,
	"message" text NOT NULL,
	"model_ids" uuid[] NOT NULL,
	"status" "enquiry_status" DEFAULT 'new' NOT NULL,
	"search_text" text NOT NULL,
	"device_id" text NOT NULL,
	"device_sequence" integer NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "enquiries_refCode_unique" UNIQUE("ref_code"),
	CONSTRAINT "enquiries_device_sequence_unique" UNIQUE("device_id","device_sequence"),
	CONSTRAINT "enquiries_idempotency_key_unique" UNIQUE("device_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"model_id" uuid,
	"token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invitations_email_unique" UNIQUE("email"),
	CONSTRAINT "invitations_modelId_unique" UNIQUE("model_id"),
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_talent_has_model" CHECK (("invitations"."role" = 'talent') = ("invitations"."model_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"model_id" uuid NOT NULL,
	"kind" "media_kind" NOT NULL,
	"storage_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" real,
	"variant_widths" integer[] NOT NULL,
	"thumb_hash" text,
	"order" integer NOT NULL,
	"status" "media_status" DEFAULT 'pending' NOT NULL,
	"uploaded_by" uuid,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_idempotency_key_unique" UNIQUE("model_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"division" "division" NOT NULL,
	"height_cm" integer NOT NULL,
	"bust_cm" integer,
	"waist_cm" integer,
	"hips_cm" integer,
	"shoe_eu" real,
	"hair" text DEFAULT '' NOT NULL,
	"eyes" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"instagram" text,
	"cover_media_id" uuid,
	"published" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" "role" NOT NULL,
	"model_id" uuid,
	"reminder_lead_min" integer DEFAULT 120 NOT NULL,
	"reminders_on" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_modelId_unique" UNIQUE("model_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "article_images" ADD CONSTRAINT "article_images_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_audition_id_auditions_id_fk" FOREIGN KEY ("audition_id") REFERENCES "public"."auditions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auditions" ADD CONSTRAINT "auditions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_only_models" ADD CONSTRAINT "name_only_models_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_enquiry_id_enquiries_id_fk" FOREIGN KEY ("enquiry_id") REFERENCES "public"."enquiries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "article_images_article_id_index" ON "article_images" USING btree ("article_id");--> statement-breakpoint
CREATE INDEX "articles_published_index" ON "articles" USING btree ("published_at","id") WHERE "articles"."published";--> statement-breakpoint
CREATE INDEX "articles_draft_index" ON "articles" USING btree ("updated_at","id") WHERE not "articles"."published";--> statement-breakpoint
CREATE INDEX "assignments_model_id_index" ON "assignments" USING btree ("model_id");--> statement-breakpoint
CREATE INDEX "auditions_starts_at_id_index" ON "auditions" USING btree ("starts_at","id");--> statement-breakpoint
CREATE INDEX "password_resets_user_id_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_call_date_call_time_id_index" ON "bookings" USING btree ("call_date","call_time","id");--> statement-breakpoint
CREATE INDEX "bookings_status_call_date_call_time_id_index" ON "bookings" USING btree ("status","call_date","call_time","id");--> statement-breakpoint
CREATE INDEX "bookings_model_id_call_date_call_time_id_index" ON "bookings" USING btree ("model_id","call_date","call_time","id");--> statement-breakpoint
CREATE INDEX "bookings_client_id_call_date_call_time_id_index" ON "bookings" USING btree ("client_id","call_date","call_time","id");--> statement-breakpoint
CREATE INDEX "bookings_enquiry_id_index" ON "bookings" USING btree ("enquiry_id");--> statement-breakpoint
CREATE INDEX "bookings_confirmed_wrap_index" ON "bookings" USING btree ("wrap_time") WHERE "bookings"."status" = 'confirmed';--> statement-breakpoint
CREATE INDEX "check_ins_at_id_index" ON "check_ins" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "check_ins_review_status_at_id_index" ON "check_ins" USING btree ("review_status","at","id");--> statement-breakpoint
CREATE INDEX "check_ins_model_id_at_index" ON "check_ins" USING btree ("model_id","at");--> statement-breakpoint
CREATE INDEX "clients_search_text_id_index" ON "clients" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "clients_search_index" ON "clients" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "enquiries_status_created_at_id_index" ON "enquiries" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_created_at_id_index" ON "enquiries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_search_index" ON "enquiries" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "media_model_id_order_index" ON "media" USING btree ("model_id","order");--> statement-breakpoint
CREATE INDEX "media_created_at_id_index" ON "media" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "media_uploaded_by_index" ON "media" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "media_pending_index" ON "media" USING btree ("created_at","id") WHERE "media"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "models_roster_index" ON "models" USING btree ("division","search_name","id") WHERE "models"."published";--> statement-breakpoint
CREATE INDEX "models_division_index" ON "models" USING btree ("division") WHERE "models"."published";--> statement-breakpoint
CREATE INDEX "models_measurements_index" ON "models" USING btree ("height_cm","waist_cm","bust_cm","hips_cm","shoe_eu","division") WHERE "models"."published";--> statement-breakpoint
CREATE INDEX "models_attributes_index" ON "models" USING btree ("published",lower(btrim("city")),lower(btrim("hair")),lower(btrim("eyes")),"city","hair","eyes","division");--> statement-breakpoint
CREATE INDEX "models_name_index" ON "models" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "models_search_index" ON "models" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_role_email_index" ON "users" USING btree ("role","email");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("email" gin_trgm_ops);