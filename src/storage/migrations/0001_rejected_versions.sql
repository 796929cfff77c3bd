ALTER TABLE `attempts` ADD `rejectedUpdatedAt` text;--> statement-breakpoint
ALTER TABLE `lesson_progress` ADD `rejectedUpdatedAt` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `rejectedUpdatedAt` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `rejectedUpdatedAt` text;