CREATE TABLE `appState` (
	`installId` text NOT NULL,
	`disclaimerAcceptedAt` integer,
	`cloudAiEnabled` integer NOT NULL,
	`languageOverride` text,
	`speakingLanguage` text,
	`crisisCountry` text,
	`isLockEnabled` integer NOT NULL,
	`lastBackupAt` integer,
	`trialEntriesUsed` integer NOT NULL,
	`isPremium` integer NOT NULL,
	`entitlementCheckedAt` integer NOT NULL,
	`aiUsedThisPeriod` integer NOT NULL,
	`aiAllowance` integer NOT NULL,
	`aiPeriodResetsAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recoveryCode` (
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clusters` (
	`id` integer PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`isHidden` integer NOT NULL,
	`language` text NOT NULL,
	`isNegative` integer NOT NULL,
	`representative` text NOT NULL,
	`normalized` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clustersByCount` ON `clusters` (`isHidden`,`count`);--> statement-breakpoint
CREATE TABLE `reframes` (
	`id` text PRIMARY KEY NOT NULL,
	`clusterId` integer NOT NULL,
	`entryId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`score` integer NOT NULL,
	`isPinned` integer NOT NULL,
	`belief` integer,
	`feelingDrop` integer,
	`text` text NOT NULL,
	FOREIGN KEY (`clusterId`) REFERENCES `clusters`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reframesByEntry` ON `reframes` (`entryId`);--> statement-breakpoint
CREATE INDEX `reframesByScore` ON `reframes` (`clusterId`,`isPinned`,`score`,`createdAt`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`signature` integer NOT NULL,
	`clusterId` integer NOT NULL,
	PRIMARY KEY(`signature`, `clusterId`),
	FOREIGN KEY (`clusterId`) REFERENCES `clusters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `signaturesByCluster` ON `signatures` (`clusterId`);--> statement-breakpoint
CREATE TABLE `emptiedEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`countsAgainst` text NOT NULL,
	`isPinned` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`structuredBy` text NOT NULL,
	`language` text NOT NULL,
	`countsAgainst` text NOT NULL,
	`resumeAt` text NOT NULL,
	`balancedBelief` integer,
	`isHotThoughtTrue` integer NOT NULL,
	`isPinned` integer NOT NULL,
	`situation` text NOT NULL,
	`balancedThought` text NOT NULL,
	`nextStep` text NOT NULL,
	`rawText` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scrubDue` (
	`isDue` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `emotions` (
	`entryId` text NOT NULL,
	`order` integer NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`intensityBefore` integer NOT NULL,
	`isRated` integer NOT NULL,
	`intensityAfter` integer,
	`isAddedAfterwards` integer NOT NULL,
	PRIMARY KEY(`entryId`, `order`),
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `evidence` (
	`entryId` text NOT NULL,
	`order` integer NOT NULL,
	`id` text NOT NULL,
	`side` text NOT NULL,
	`text` text NOT NULL,
	PRIMARY KEY(`entryId`, `side`, `order`),
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `thoughts` (
	`entryId` text NOT NULL,
	`order` integer NOT NULL,
	`id` text NOT NULL,
	`text` text NOT NULL,
	`beliefBefore` integer NOT NULL,
	`isRated` integer NOT NULL,
	`isHot` integer NOT NULL,
	`normalized` text NOT NULL,
	`clusterId` integer,
	PRIMARY KEY(`entryId`, `order`),
	FOREIGN KEY (`entryId`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`clusterId`) REFERENCES `clusters`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `thoughtsByCluster` ON `thoughts` (`clusterId`,`entryId`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`status` text NOT NULL,
	`snippet` text NOT NULL,
	`topEmotionName` text,
	`topEmotionIntensity` integer,
	`words` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `summariesByDate` ON `summaries` (`createdAt`,`id`);