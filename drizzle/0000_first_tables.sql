CREATE TABLE `athletes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`capNumber` integer,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `displays` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`host` text NOT NULL,
	`port` integer NOT NULL,
	`content` text NOT NULL,
	`brightness` integer NOT NULL,
	`lastSeenAt` integer
);
--> statement-breakpoint
CREATE TABLE `gestureProfiles` (
	`id` integer PRIMARY KEY NOT NULL,
	`sensitivity` text NOT NULL,
	`thresholdRadS` real,
	`debounceMs` integer NOT NULL,
	`toggleEnabled` integer NOT NULL,
	`resetEnabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `intervalSets` (
	`id` text PRIMARY KEY NOT NULL,
	`routineId` text NOT NULL,
	`setId` text,
	`order` integer NOT NULL,
	`repeats` integer NOT NULL,
	`restBetweenMs` integer NOT NULL,
	`changePerRoundMs` integer NOT NULL,
	FOREIGN KEY (`routineId`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `intervalSetsByRoutine` ON `intervalSets` (`routineId`);--> statement-breakpoint
CREATE TABLE `intervals` (
	`id` text PRIMARY KEY NOT NULL,
	`routineId` text NOT NULL,
	`setId` text,
	`order` integer NOT NULL,
	`repeats` integer NOT NULL,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`durationMs` integer NOT NULL,
	FOREIGN KEY (`routineId`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `intervalsByRoutine` ON `intervals` (`routineId`);--> statement-breakpoint
CREATE TABLE `matches` (
	`id` text PRIMARY KEY NOT NULL,
	`startedAt` integer NOT NULL,
	`savedAt` integer NOT NULL,
	`periodLengthMs` integer NOT NULL,
	`periods` integer NOT NULL,
	`shotClockMs` integer NOT NULL,
	`shortShotClockMs` integer NOT NULL,
	`timeouts` integer NOT NULL,
	`currentPeriod` integer NOT NULL,
	`gameRemainingMs` integer NOT NULL,
	`shotRemainingMs` integer NOT NULL,
	`homeScore` integer NOT NULL,
	`awayScore` integer NOT NULL,
	`homeTimeouts` integer NOT NULL,
	`awayTimeouts` integer NOT NULL,
	`clockState` text NOT NULL,
	`activeMode` text NOT NULL,
	`finished` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `performanceRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`athleteId` text NOT NULL,
	`drillName` text NOT NULL,
	`drillKey` text NOT NULL,
	`distanceM` integer,
	`timeMs` integer NOT NULL,
	`splitsMs` text NOT NULL,
	`recordedAt` integer NOT NULL,
	`sessionId` text,
	FOREIGN KEY (`athleteId`) REFERENCES `athletes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `recordsByAthlete` ON `performanceRecords` (`athleteId`,`drillKey`,`recordedAt`,`timeMs`);--> statement-breakpoint
CREATE INDEX `recordsByDrill` ON `performanceRecords` (`drillKey`,`recordedAt`);--> statement-breakpoint
CREATE INDEX `recordsBySession` ON `performanceRecords` (`sessionId`);--> statement-breakpoint
CREATE TABLE `remoteButtons` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`model` text NOT NULL,
	`singleAction` text NOT NULL,
	`doubleAction` text NOT NULL,
	`longAction` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routineDrafts` (
	`routineId` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`text` text
);
--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`intervalCount` integer NOT NULL,
	`totalMs` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`routineId` text,
	`routineName` text NOT NULL,
	`routineItems` text NOT NULL,
	`plannedMs` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer,
	`savedAt` integer NOT NULL,
	`state` text NOT NULL,
	`currentIndex` integer NOT NULL,
	`currentRound` integer NOT NULL,
	`leadInMs` integer NOT NULL,
	`lengthMs` integer NOT NULL,
	`remainingMs` integer NOT NULL,
	`spentMs` text NOT NULL,
	`pausedMs` integer NOT NULL,
	`skips` text NOT NULL,
	FOREIGN KEY (`routineId`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `sessionsByState` ON `sessions` (`state`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sessionsByRoutine` ON `sessions` (`routineId`);