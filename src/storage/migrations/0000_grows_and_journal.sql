CREATE TABLE `equipment` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`watts` integer,
	`airflow_m3h` real,
	`volume_l` real,
	`notes` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `equipment_by_project` ON `equipment` (`project_id`);--> statement-breakpoint
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`strain_id` text,
	`name` text NOT NULL,
	`germ_date` text,
	`stage_changes` text NOT NULL,
	`stage` text NOT NULL,
	`flower_start` text,
	`harvest_date` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`strain_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `plants_by_project` ON `plants` (`project_id`);--> statement-breakpoint
CREATE INDEX `plants_by_stage` ON `plants` (`stage`);--> statement-breakpoint
CREATE INDEX `plants_by_strain` ON `plants` (`strain_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`environment` text NOT NULL,
	`latitude` real,
	`light_hours` real,
	`light_changes` text NOT NULL,
	`start_date` text NOT NULL,
	`perpetual` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`type` text NOT NULL,
	`at` text NOT NULL,
	`temp_c` real,
	`humidity_pct` real,
	`water_ml` real,
	`ph` real,
	`ec_ms` real,
	`water_temp_c` real,
	`runoff_ml` real,
	`runoff_ph` real,
	`runoff_ec_ms` real,
	`height_cm` real,
	`water_kind` text,
	`technique` text,
	`note` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`project_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_type` ON `entries` (`project_id`,`type`,`at`,`id`);--> statement-breakpoint
CREATE TABLE `entry_plants` (
	`plant_id` text NOT NULL,
	`at` text NOT NULL,
	`entry_id` text NOT NULL,
	`type` text NOT NULL,
	PRIMARY KEY(`plant_id`, `at`, `entry_id`),
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_plants_by_type` ON `entry_plants` (`plant_id`,`type`,`at`,`entry_id`);--> statement-breakpoint
CREATE INDEX `entry_plants_by_entry` ON `entry_plants` (`entry_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `strains` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`mother_id` text,
	`father_id` text,
	`breeder` text NOT NULL,
	`flowering_days` integer,
	FOREIGN KEY (`mother_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`father_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `strains_by_mother` ON `strains` (`mother_id`);--> statement-breakpoint
CREATE INDEX `strains_by_father` ON `strains` (`father_id`);