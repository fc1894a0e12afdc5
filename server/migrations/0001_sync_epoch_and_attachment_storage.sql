INSERT INTO "sync_epochs" DEFAULT VALUES;--> statement-breakpoint
-- Uncompressed storage lets substring() read a slice of an attachment without loading all of it.
ALTER TABLE "attachments" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;
