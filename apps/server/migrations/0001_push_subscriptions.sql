CREATE TABLE "push_subscriptions" (
	"key" text PRIMARY KEY NOT NULL,
	"tags" jsonb NOT NULL,
	"acknowledged_up_to" integer DEFAULT 0 NOT NULL,
	"last_seen_on" date NOT NULL
);
