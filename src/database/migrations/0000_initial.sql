CREATE TABLE `event_overlays` (
	`event_id` text NOT NULL,
	`instance_start` text NOT NULL,
	`color_hex` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`event_id`, `instance_start`)
);
--> statement-breakpoint
CREATE TABLE `goal_themes` (
	`scope` text NOT NULL,
	`period_key` text NOT NULL,
	`text` text NOT NULL,
	PRIMARY KEY(`scope`, `period_key`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`hourly_value_hundredths` integer NOT NULL,
	`currency` text NOT NULL,
	`show_cost` integer NOT NULL,
	`orientation` text NOT NULL,
	`date_format` integer NOT NULL,
	`use_24h` integer NOT NULL,
	`first_weekday` text NOT NULL,
	`density` text NOT NULL,
	`show_week_numbers` integer NOT NULL,
	`highlight_today` integer NOT NULL,
	`show_todos_on_calendar` integer NOT NULL,
	`month_weeks` integer NOT NULL,
	`hour_height` integer NOT NULL,
	`last_view` text NOT NULL,
	`default_reminder_minutes` integer,
	`appearance` text NOT NULL,
	`accent` text NOT NULL,
	`companion_link_template` text,
	`manually_sorted_list_ids` text NOT NULL,
	`hidden_calendar_ids` text NOT NULL,
	`calendar_roles` text NOT NULL,
	`last_planned_calendar_id` text,
	`has_completed_onboarding` integer NOT NULL,
	`has_dismissed_gesture_hint` integer NOT NULL,
	`has_requested_notifications` integer NOT NULL,
	`last_backup_ms` integer
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`parent_id` text,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `todo_checks` (
	`todo_id` text NOT NULL,
	`date` text NOT NULL,
	`checked_at` text NOT NULL,
	PRIMARY KEY(`todo_id`, `date`),
	FOREIGN KEY (`todo_id`) REFERENCES `todos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `todo_folders` (
	`todo_id` text NOT NULL,
	`folder_id` text NOT NULL,
	PRIMARY KEY(`todo_id`, `folder_id`),
	FOREIGN KEY (`todo_id`) REFERENCES `todos`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `todo_folders_folder_id_index` ON `todo_folders` (`folder_id`);--> statement-breakpoint
CREATE TABLE `todo_skips` (
	`todo_id` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`todo_id`, `date`),
	FOREIGN KEY (`todo_id`) REFERENCES `todos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `todos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`priority` integer NOT NULL,
	`due_date` text,
	`parent_id` text,
	`recurrence_periods` text NOT NULL,
	`is_stopped` integer NOT NULL,
	`completed_date` text,
	`reminder_minute` integer,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `todos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `todos_parent_id_index` ON `todos` (`parent_id`);