CREATE TABLE `bill_details` (
	`documentId` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`amount` integer,
	`iban` text,
	`reference` text,
	`referenceType` text,
	`creditorName` text,
	`qrPayload` text,
	`dueDate` text NOT NULL,
	`paidAt` text,
	`fromQr` integer NOT NULL,
	`isPaidAutomatically` integer NOT NULL,
	`seriesId` text,
	`periodIndex` integer,
	`isGenerated` integer NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`seriesId`) REFERENCES `bill_series`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `bill_details_account` ON `bill_details` (`iban`,`reference`);--> statement-breakpoint
CREATE INDEX `bill_details_series` ON `bill_details` (`seriesId`,`periodIndex`);--> statement-breakpoint
CREATE TABLE `bill_series` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`issuer` text,
	`notes` text,
	`reminderOffsets` text NOT NULL,
	`usesDefaultOffsets` integer NOT NULL,
	`currency` text NOT NULL,
	`amount` integer,
	`iban` text,
	`reference` text,
	`referenceType` text,
	`creditorName` text,
	`qrPayload` text,
	`intervalMonths` integer NOT NULL,
	`anchorDate` text NOT NULL,
	`anchorIndex` integer NOT NULL,
	`templateIndex` integer NOT NULL,
	`endDate` text,
	`trackedSince` text NOT NULL,
	`reusesPaymentSlip` integer NOT NULL,
	`isPaidAutomatically` integer NOT NULL,
	`deletedPeriodIndexes` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`refreshedDate` text,
	`nextRefreshDate` text
);
--> statement-breakpoint
CREATE TABLE `contract_details` (
	`documentId` text PRIMARY KEY NOT NULL,
	`startDate` text NOT NULL,
	`minTermMonths` integer NOT NULL,
	`printedLastDay` text,
	`renewalMonths` integer NOT NULL,
	`endMonths` text NOT NULL,
	`noticeValue` integer NOT NULL,
	`noticeUnit` text NOT NULL,
	`nextEndDate` text NOT NULL,
	`cancelDeadline` text NOT NULL,
	`isHealthInsuranceCH` integer NOT NULL,
	`outcome` text NOT NULL,
	`trackedSince` text NOT NULL,
	`keptDeadline` text,
	`contractNumber` text,
	`recipientAddress` text,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `other_details` (
	`documentId` text PRIMARY KEY NOT NULL,
	`expiryDate` text,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `warranty_details` (
	`documentId` text PRIMARY KEY NOT NULL,
	`purchaseDate` text NOT NULL,
	`months` integer NOT NULL,
	`endDate` text NOT NULL,
	`endOverridden` integer NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`localUri` text NOT NULL,
	`mime` text NOT NULL,
	`page` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`bytes` integer NOT NULL,
	`pageCount` integer NOT NULL,
	`qrPayloads` text,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_document` ON `attachments` (`documentId`,`page`);--> statement-breakpoint
CREATE INDEX `attachments_file` ON `attachments` (`localUri`);--> statement-breakpoint
CREATE TABLE `deadline_events` (
	`documentId` text NOT NULL,
	`deadlineDate` text NOT NULL,
	`outcome` text NOT NULL,
	`eventDate` text NOT NULL,
	PRIMARY KEY(`documentId`, `deadlineDate`),
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `deadline_events_history` ON `deadline_events` (`eventDate`);--> statement-breakpoint
CREATE INDEX `deadline_events_outcome` ON `deadline_events` (`documentId`,`outcome`,`deadlineDate`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`issuer` text,
	`docDate` text,
	`status` text NOT NULL,
	`typeSuggested` text,
	`typeConfidence` real,
	`source` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`reminderOffsets` text NOT NULL,
	`usesDefaultOffsets` integer NOT NULL,
	`closedDate` text,
	`isExpirySuspended` integer NOT NULL,
	`notes` text,
	`isOpen` integer NOT NULL,
	`targetKind` text,
	`targetDate` text,
	`historyDate` text,
	`refreshedDate` text,
	`nextRefreshDate` text,
	`searchTitle` text NOT NULL,
	`searchIssuer` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_upcoming` ON `documents` (`isOpen`,`targetDate`);--> statement-breakpoint
CREATE INDEX `documents_folder_open` ON `documents` (`type`,`isOpen`,`targetDate`);--> statement-breakpoint
CREATE INDEX `documents_folder_past` ON `documents` (`type`,`historyDate`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `documents_history` ON `documents` (`historyDate`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `documents_created` ON `documents` (`createdAt`);--> statement-breakpoint
CREATE INDEX `documents_issuer` ON `documents` (`searchIssuer`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `documents_refreshed` ON `documents` (`refreshedDate`);--> statement-breakpoint
CREATE INDEX `documents_next_refresh` ON `documents` (`nextRefreshDate`);--> statement-breakpoint
CREATE TABLE `ocr_results` (
	`documentId` text PRIMARY KEY NOT NULL,
	`lang` text,
	`createdAt` text NOT NULL,
	`searchText` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notification_submissions` (
	`id` text PRIMARY KEY NOT NULL,
	`fireDate` text NOT NULL,
	`fireTime` text NOT NULL,
	`fireAt` text NOT NULL,
	`documentIds` text NOT NULL,
	`contentKey` text
);
--> statement-breakpoint
CREATE TABLE `plan_summary` (
	`id` integer PRIMARY KEY NOT NULL,
	`reconciledDate` text NOT NULL,
	`nextReminder` text
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`kind` text NOT NULL,
	`purpose` text NOT NULL,
	`targetDate` text NOT NULL,
	`offsetDays` integer NOT NULL,
	`fireAt` text NOT NULL,
	`notificationId` text,
	`state` text NOT NULL,
	`seenAt` text,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_document` ON `reminders` (`documentId`);--> statement-breakpoint
CREATE INDEX `reminders_fire_time` ON `reminders` (`state`,`fireAt`);--> statement-breakpoint
CREATE INDEX `reminders_unseen` ON `reminders` (`state`,`seenAt`,`fireAt`);--> statement-breakpoint
CREATE TABLE `snoozes` (
	`documentId` text NOT NULL,
	`fireDate` text NOT NULL,
	PRIMARY KEY(`documentId`, `fireDate`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`country` text NOT NULL,
	`notificationsOn` integer NOT NULL,
	`notifyTime` text NOT NULL,
	`defaultOffsets` text NOT NULL,
	`followUpsOn` integer NOT NULL,
	`backupMode` text NOT NULL,
	`onboarded` integer NOT NULL,
	`senderAddress` text,
	`backupDirectoryUri` text,
	`backupDirectoryName` text,
	`lastBackupAt` text,
	`hasBackupFailed` integer NOT NULL,
	`hasSuggestedBackup` integer NOT NULL,
	`hasSchedulingFailed` integer NOT NULL,
	`hasOfferedUnusedAppSettings` integer NOT NULL,
	`appLockOn` integer NOT NULL
);
