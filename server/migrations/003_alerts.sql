-- The alert job, its pushes and the forecast cache. None of these tables is synced to a device.

CREATE TABLE alert_runs (
  org_id uuid NOT NULL,
  farm_id uuid NOT NULL,
  ran_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, farm_id),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms ON DELETE CASCADE
);

-- A transactional outbox: a row commits with its alert, and is deleted once PushService has accepted the push.
CREATE TABLE pending_pushes (
  org_id uuid NOT NULL,
  alert_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  leased_until timestamptz,
  PRIMARY KEY (org_id, alert_id),
  FOREIGN KEY (org_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);

CREATE TABLE device_tokens (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL,
  registered_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, token)
);

-- One row per push and recipient. Rows are inserted under the organisation's lock, so they commit in numeric order.
CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL,
  org_id uuid NOT NULL,
  alert_id uuid,
  title text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, sequence_number),
  UNIQUE (id, user_id),
  FOREIGN KEY (org_id, alert_id) REFERENCES alerts ON DELETE CASCADE
);
CREATE INDEX ON notifications (alert_id, org_id);

-- A row is valid only while its farm has the centre and the time zone that it was fetched for.
CREATE TABLE forecasts (
  org_id uuid NOT NULL,
  farm_id uuid NOT NULL,
  center_lat double precision NOT NULL,
  center_lng double precision NOT NULL,
  time_zone text NOT NULL,
  fetched_at timestamptz NOT NULL,
  days json NOT NULL,
  PRIMARY KEY (org_id, farm_id),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms ON DELETE CASCADE
);
