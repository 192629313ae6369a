CREATE TABLE `pending_deletions` (
	`photo_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_plants` (
	`plant_id` text NOT NULL,
	`at` text NOT NULL,
	`photo_id` text NOT NULL,
	PRIMARY KEY(`plant_id`, `at`, `photo_id`),
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_plants_by_photo` ON `photo_plants` (`photo_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text,
	`entry_id` text,
	`problem_id` text,
	`at` text NOT NULL,
	`full` text NOT NULL,
	`thumbnail` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`problem_id`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_time` ON `photos` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `photos_by_project` ON `photos` (`project_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `photos_by_entry` ON `photos` (`entry_id`);--> statement-breakpoint
CREATE INDEX `photos_by_problem` ON `photos` (`problem_id`);--> statement-breakpoint
CREATE TABLE `problem_plants` (
	`problem_id` text NOT NULL,
	`plant_id` text NOT NULL,
	PRIMARY KEY(`problem_id`, `plant_id`),
	FOREIGN KEY (`problem_id`) REFERENCES `problems`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `problem_plants_by_plant` ON `problem_plants` (`plant_id`);--> statement-breakpoint
CREATE TABLE `problems` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`severity` integer NOT NULL,
	`opened_at` text NOT NULL,
	`resolved_at` text,
	`note` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `problems_by_project` ON `problems` (`project_id`,`resolved_at`);--> statement-breakpoint
CREATE TRIGGER `record_photo_deletion` AFTER DELETE ON `photos` BEGIN
	INSERT INTO `pending_deletions` (`photo_id`) VALUES (OLD.`id`) ON CONFLICT DO NOTHING;
END;
