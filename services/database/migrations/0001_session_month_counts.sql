CREATE TRIGGER `sessions_count_insert` AFTER INSERT ON `sessions` BEGIN
	INSERT INTO `session_month_counts` VALUES (substr(new.`start_at`, 1, 7), 1)
	ON CONFLICT (`month`) DO UPDATE SET `session_count` = `session_count` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `sessions_count_delete` AFTER DELETE ON `sessions` BEGIN
	UPDATE `session_month_counts` SET `session_count` = `session_count` - 1
	WHERE `month` = substr(old.`start_at`, 1, 7);
END;
--> statement-breakpoint
CREATE TRIGGER `sessions_count_update` AFTER UPDATE OF `start_at` ON `sessions`
WHEN old.`start_at` <> new.`start_at` BEGIN
	UPDATE `session_month_counts` SET `session_count` = `session_count` - 1
	WHERE `month` = substr(old.`start_at`, 1, 7);
	INSERT INTO `session_month_counts` VALUES (substr(new.`start_at`, 1, 7), 1)
	ON CONFLICT (`month`) DO UPDATE SET `session_count` = `session_count` + 1;
END;
