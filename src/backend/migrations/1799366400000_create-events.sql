-- Up Migration
CREATE TABLE events (
  id uuid PRIMARY KEY,
  type text NOT NULL,
  -- From the phone's clock, which can be wrong; retention uses received_at.
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  platform text NOT NULL,
  app_version text NOT NULL,
  duration_ms integer,
  effect_id text,
  feature text,
  error_code text
);

-- Rows arrive in received_at order, so BRIN serves range queries at almost no insert cost.
CREATE INDEX events_received_at_index ON events USING brin (received_at);

-- Down Migration
DROP TABLE events;
