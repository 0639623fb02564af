ALTER TABLE "coach_plans" DROP CONSTRAINT "coach_plans_pkey";--> statement-breakpoint
ALTER TABLE "coach_plans" ADD CONSTRAINT "coach_plans_one_per_source" UNIQUE NULLS NOT DISTINCT("user_id","external_customer_id");
