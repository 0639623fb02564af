-- A team's window is read from the index alone only once vacuum has seen its rows. By default that
-- waits for a table to grow by a fifth, which after ten years takes two more.
ALTER TABLE "check_ins" SET (autovacuum_vacuum_insert_scale_factor = 0.001);--> statement-breakpoint
ALTER TABLE "logs" SET (autovacuum_vacuum_insert_scale_factor = 0.001);
