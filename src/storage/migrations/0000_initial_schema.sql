CREATE TABLE `pollinations` (
	`id` text PRIMARY KEY NOT NULL,
	`mother_plant_id` text,
	`mother_name` text NOT NULL,
	`mother_strain_id` text,
	`pollen_lot_id` text NOT NULL,
	`date` text NOT NULL,
	`seed_count` integer,
	FOREIGN KEY (`mother_plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`mother_strain_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`pollen_lot_id`) REFERENCES `stash_lots`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `stash_lots` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`strain_id` text NOT NULL,
	`quantity` real NOT NULL,
	`acquired` text NOT NULL,
	`storage` text NOT NULL,
	FOREIGN KEY (`strain_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stash_lots_by_strain` ON `stash_lots` (`strain_id`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`targets` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `soil_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`recipe` text NOT NULL,
	`mixed_date` text NOT NULL,
	`cure_days` integer NOT NULL,
	`used_in_project_id` text,
	`acknowledged_date` text,
	FOREIGN KEY (`used_in_project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text,
	`plant_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`due_date` text NOT NULL,
	`repeat_days` integer,
	`snooze` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
	`source_plant_id` text,
	`sex` text NOT NULL,
	`is_keeper` integer NOT NULL,
	`score` real,
	`wet_weight_g` real,
	`moves` text NOT NULL,
	`schedule_id` text,
	`schedule_start` text,
	`stage_changes` text NOT NULL,
	`stage` text NOT NULL,
	`flower_start` text,
	`harvest_date` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`strain_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`source_plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`schedule_id`) REFERENCES `schedules`(`id`) ON UPDATE no action ON DELETE set null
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
	`schedule_id` text,
	`schedule_start` text,
	`perpetual` integer NOT NULL,
	`archived` integer NOT NULL,
	FOREIGN KEY (`schedule_id`) REFERENCES `schedules`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `burps` (
	`id` text PRIMARY KEY NOT NULL,
	`jar_id` text NOT NULL,
	`at` text NOT NULL,
	`humidity_pct` real,
	FOREIGN KEY (`jar_id`) REFERENCES `jars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `burps_by_jar` ON `burps` (`jar_id`,`at`);--> statement-breakpoint
CREATE TABLE `jar_plants` (
	`jar_id` text NOT NULL,
	`plant_id` text,
	`plant_name` text NOT NULL,
	FOREIGN KEY (`jar_id`) REFERENCES `jars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `jar_plants_by_jar` ON `jar_plants` (`jar_id`);--> statement-breakpoint
CREATE INDEX `jar_plants_by_plant` ON `jar_plants` (`plant_id`);--> statement-breakpoint
CREATE TABLE `jars` (
	`id` text PRIMARY KEY NOT NULL,
	`strain_id` text,
	`label` text NOT NULL,
	`dry_weight_g` real NOT NULL,
	`remaining_g` real NOT NULL,
	`sealed_at` text NOT NULL,
	`burp_interval_h` integer,
	`next_burp_at` text NOT NULL,
	`status` text NOT NULL,
	`aroma` text NOT NULL,
	`effect` text NOT NULL,
	FOREIGN KEY (`strain_id`) REFERENCES `strains`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`type` text NOT NULL,
	`at` text NOT NULL,
	`temp_c` real,
	`humidity_pct` real,
	`vpd_kpa` real,
	`water_ml` real,
	`ph` real,
	`ec_ms` real,
	`water_temp_c` real,
	`runoff_ml` real,
	`runoff_ph` real,
	`runoff_ec_ms` real,
	`height_cm` real,
	`mix_id` text,
	`water_kind` text,
	`technique` text,
	`note` text NOT NULL,
	`search_text` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mix_id`) REFERENCES `mixes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `entries_by_mix` ON `entries` (`mix_id`) WHERE mix_id is not null;--> statement-breakpoint
CREATE INDEX `entries_for_search` ON `entries` (`at`,`search_text`) WHERE search_text is not null;--> statement-breakpoint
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
CREATE TABLE `mixes` (
	`id` text PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`recipe_id` text,
	`recipe_name` text,
	`water_profile_id` text,
	`water_name` text NOT NULL,
	`base_ec` real NOT NULL,
	`volume_l` real NOT NULL,
	`target_ec` real,
	`is_top_up` integer NOT NULL,
	`items` text NOT NULL,
	`computed_ec` real NOT NULL,
	`measured_ph` real,
	`measured_ec` real
);
--> statement-breakpoint
CREATE INDEX `mixes_by_time` ON `mixes` (`at`,`id`);--> statement-breakpoint
CREATE TABLE `nutrients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`form` text NOT NULL,
	`n` real NOT NULL,
	`p` real NOT NULL,
	`k` real NOT NULL,
	`ec_per_ml_per_l` real,
	`bottle_ml` integer NOT NULL,
	`remaining_ml` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`target_ec` real,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `water_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`base_ec` real NOT NULL,
	`ph` real
);
--> statement-breakpoint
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
CREATE TABLE `sensor_hours` (
	`import_id` text NOT NULL,
	`at` text NOT NULL,
	`count` integer NOT NULL,
	`temp_c` real NOT NULL,
	`min_temp_c` real NOT NULL,
	`max_temp_c` real NOT NULL,
	`humidity_pct` real NOT NULL,
	`min_humidity_pct` real NOT NULL,
	`max_humidity_pct` real NOT NULL,
	`vpd_kpa` real NOT NULL,
	`min_vpd_kpa` real NOT NULL,
	`max_vpd_kpa` real NOT NULL,
	PRIMARY KEY(`import_id`, `at`),
	FOREIGN KEY (`import_id`) REFERENCES `sensor_imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sensor_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`first_at` text NOT NULL,
	`last_at` text NOT NULL,
	`reading_count` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
CREATE INDEX `strains_by_father` ON `strains` (`father_id`);--> statement-breakpoint
CREATE TRIGGER `record_photo_deletion` AFTER DELETE ON `photos` BEGIN
	INSERT INTO `pending_deletions` (`photo_id`) VALUES (OLD.`id`) ON CONFLICT DO NOTHING;
END;
