CREATE TABLE `attempts` (
	`accountId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`isPending` integer NOT NULL,
	`rejectedUpdatedAt` text,
	`deletedAt` text,
	`id` text NOT NULL,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`exercise` text NOT NULL,
	`recordedAt` text NOT NULL,
	`durationSec` real NOT NULL,
	`a4Hz` integer NOT NULL,
	`pitch` integer NOT NULL,
	`rhythm` integer NOT NULL,
	`tone` integer NOT NULL,
	`overall` integer NOT NULL,
	`noteResults` text NOT NULL,
	`pitchTrace` text,
	`intervalSemitones` integer NOT NULL,
	`isClipped` integer NOT NULL,
	`goal` text NOT NULL,
	`audioPath` text,
	PRIMARY KEY(`accountId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `attempts_by_time` ON `attempts` (`accountId`,`recordedAt`);--> statement-breakpoint
CREATE INDEX `attempts_by_exercise` ON `attempts` (`accountId`,`exerciseId`,`recordedAt`);--> statement-breakpoint
CREATE INDEX `attempts_by_session` ON `attempts` (`accountId`,`sessionId`);--> statement-breakpoint
CREATE INDEX `attempts_by_pending` ON `attempts` (`accountId`,`isPending`);--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`accountId` text NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`links` text NOT NULL,
	`status` text NOT NULL,
	`createdAt` text NOT NULL,
	PRIMARY KEY(`accountId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `coach_messages_by_time` ON `coach_messages` (`accountId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`accountId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`isPending` integer NOT NULL,
	`rejectedUpdatedAt` text,
	`lessonId` text NOT NULL,
	`watchedSec` integer NOT NULL,
	`positionSec` integer NOT NULL,
	`completed` integer NOT NULL,
	`completedUpdatedAt` text,
	PRIMARY KEY(`accountId`, `lessonId`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`accountId` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`isPending` integer NOT NULL,
	`rejectedUpdatedAt` text,
	`instrument` text NOT NULL,
	`transposition` text NOT NULL,
	`level` text NOT NULL,
	`dailyTargetMin` integer NOT NULL,
	`a4Hz` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`accountId` text NOT NULL,
	`updatedAt` text NOT NULL,
	`isPending` integer NOT NULL,
	`rejectedUpdatedAt` text,
	`deletedAt` text,
	`id` text NOT NULL,
	`date` text NOT NULL,
	`startedAt` text NOT NULL,
	`minutes` integer NOT NULL,
	`type` text NOT NULL,
	`note` text NOT NULL,
	`source` text NOT NULL,
	PRIMARY KEY(`accountId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`accountId`,`date`,`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_pending` ON `sessions` (`accountId`,`isPending`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`accountId` text NOT NULL,
	`key` text NOT NULL,
	`value` text,
	PRIMARY KEY(`accountId`, `key`)
);
