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
