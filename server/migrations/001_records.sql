-- One table per record type, with a column for each property of its recordSchema.
--
-- Foreign keys. Every row descends from its organisation through ON DELETE CASCADE. Any other reference is checked at
-- commit, since the write path detaches it or refuses the deletion. author_id and editor_id have no foreign key: a
-- removed member's records keep them.
--
-- Indexes. With missing or stale statistics, the planner takes any index that starts with org_id to be as good as the
-- primary key, and a look-up by id then scans the organisation. So the index of a reference starts with the referenced
-- id, and the indexes that sync reads are partial on change_number > 0, which is always true and only sync states.
--
-- Nested values are json, not jsonb: no query reads inside them, and json is written and read without a conversion.

CREATE TABLE organizations (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  language text NOT NULL CHECK (language IN ('es', 'en')),
  inspection_gap_days integer NOT NULL CHECK (inspection_gap_days BETWEEN 7 AND 90),
  created_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (id),
  CHECK (id = org_id)
);
CREATE INDEX organizations_changes ON organizations (org_id, change_number) WHERE change_number > 0;

CREATE TABLE members (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  role text NOT NULL CHECK (role IN ('owner', 'technician', 'supervisor')),
  user_id uuid,
  email text NOT NULL,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active')),
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (email, org_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX members_changes ON members (org_id, change_number) WHERE change_number > 0;

CREATE TABLE farms (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  center_lat double precision NOT NULL CHECK (center_lat BETWEEN -90 AND 90),
  center_lng double precision NOT NULL CHECK (center_lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX farms_changes ON farms (org_id, change_number) WHERE change_number > 0;

CREATE TABLE plots (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  farm_id uuid NOT NULL,
  name text NOT NULL,
  code text NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms ON DELETE CASCADE
);
CREATE INDEX ON plots (farm_id, org_id);
CREATE INDEX plots_changes ON plots (org_id, change_number) WHERE change_number > 0;

CREATE TABLE fields (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  plot_id uuid NOT NULL,
  name text NOT NULL,
  boundary json NOT NULL,
  additional_outer_rings json NOT NULL,
  inner_rings json NOT NULL,
  row_spacing_m double precision NOT NULL CHECK (row_spacing_m BETWEEN 0.8 AND 2.5),
  planting_date date,
  variety text NOT NULL,
  baseline_cut_date date,
  baseline_ratoon integer NOT NULL CHECK (baseline_ratoon >= 0),
  is_fallow boolean NOT NULL,
  previous_plantings json NOT NULL,
  farm_id uuid NOT NULL,
  time_zone text NOT NULL,
  area_ha double precision NOT NULL,
  last_cut_date date,
  ratoon integer NOT NULL,
  cuts json NOT NULL,
  last_inspection_at timestamptz,
  pest_high boolean NOT NULL,
  irrigation_priority text CHECK (irrigation_priority IN ('low', 'medium', 'high')),
  summary json NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, plot_id) REFERENCES plots ON DELETE CASCADE,
  FOREIGN KEY (org_id, farm_id) REFERENCES farms DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON fields (plot_id, org_id);
CREATE INDEX ON fields (farm_id, org_id);
CREATE INDEX fields_changes ON fields (org_id, change_number) WHERE change_number > 0;

CREATE TABLE crews (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  leader_name text NOT NULL,
  is_archived boolean NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX crews_changes ON crews (org_id, change_number) WHERE change_number > 0;

CREATE TABLE workers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  crew_id uuid NOT NULL,
  name text NOT NULL,
  active boolean NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, crew_id) REFERENCES crews ON DELETE CASCADE
);
CREATE INDEX ON workers (crew_id, org_id);
CREATE INDEX workers_changes ON workers (org_id, change_number) WHERE change_number > 0;

CREATE TABLE machines (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  kind text NOT NULL,
  baseline_hour_meter double precision NOT NULL CHECK (baseline_hour_meter >= 0),
  is_archived boolean NOT NULL,
  hour_meter double precision NOT NULL,
  summary json NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX machines_changes ON machines (org_id, change_number) WHERE change_number > 0;

CREATE TABLE implements (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  kind text NOT NULL,
  is_archived boolean NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX implements_changes ON implements (org_id, change_number) WHERE change_number > 0;

CREATE TABLE products (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('herbicide', 'fertilizer', 'amendment', 'other')),
  unit text NOT NULL CHECK (unit IN ('L', 'kg', 't')),
  is_archived boolean NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX products_changes ON products (org_id, change_number) WHERE change_number > 0;

CREATE TABLE plan_templates (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  name text NOT NULL,
  items json NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX plan_templates_changes ON plan_templates (org_id, change_number) WHERE change_number > 0;

CREATE TABLE field_plans (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  field_id uuid NOT NULL,
  template_id uuid,
  planned_cut_date date,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE,
  FOREIGN KEY (org_id, template_id) REFERENCES plan_templates DEFERRABLE INITIALLY DEFERRED,
  UNIQUE (field_id, org_id)
);
CREATE INDEX ON field_plans (template_id, org_id);
CREATE INDEX field_plans_changes ON field_plans (org_id, change_number) WHERE change_number > 0;

CREATE TABLE harvest_fronts (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  farm_id uuid NOT NULL,
  name text NOT NULL,
  field_ids uuid[] NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  created_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms ON DELETE CASCADE
);
CREATE INDEX ON harvest_fronts (farm_id, org_id);
CREATE INDEX harvest_fronts_changes ON harvest_fronts (org_id, change_number) WHERE change_number > 0;

CREATE TABLE tasks (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  field_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('application', 'irrigation', 'fertilisation', 'mechanical', 'other')),
  title text NOT NULL,
  due_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'in_progress', 'done', 'cancelled')),
  crew_id uuid,
  assignee_id uuid,
  machine_id uuid,
  implement_id uuid,
  planned_ha double precision NOT NULL,
  template_item_id text,
  completed_at timestamptz,
  farm_id uuid NOT NULL,
  done_ha double precision NOT NULL,
  is_started boolean NOT NULL,
  summary json NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE,
  FOREIGN KEY (org_id, crew_id) REFERENCES crews DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, assignee_id) REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, machine_id) REFERENCES machines DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, implement_id) REFERENCES implements DEFERRABLE INITIALLY DEFERRED,
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX ON tasks (field_id, org_id);
CREATE INDEX ON tasks (crew_id, org_id);
CREATE INDEX ON tasks (assignee_id, org_id);
CREATE INDEX ON tasks (machine_id, org_id);
CREATE INDEX ON tasks (implement_id, org_id);
CREATE INDEX tasks_changes ON tasks (org_id, change_number) WHERE change_number > 0;
CREATE INDEX tasks_history ON tasks (org_id, farm_id, due_date, id) WHERE change_number > 0;
CREATE INDEX tasks_resident ON tasks (org_id, id) WHERE status IN ('planned', 'in_progress');

CREATE TABLE calendar_items (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  field_id uuid NOT NULL,
  template_item_id text NOT NULL,
  due_date date NOT NULL,
  state text NOT NULL CHECK (state IN ('suggested', 'accepted', 'dismissed')),
  task_id uuid,
  task_type text NOT NULL CHECK (task_type IN ('application', 'irrigation', 'fertilisation', 'mechanical', 'other')),
  title text NOT NULL,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON calendar_items (field_id, org_id);
CREATE INDEX ON calendar_items (task_id, org_id);
CREATE INDEX calendar_items_changes ON calendar_items (org_id, change_number) WHERE change_number > 0;
CREATE INDEX calendar_items_history ON calendar_items (org_id, farm_id, due_date, id) WHERE change_number > 0;

CREATE TABLE alerts (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  state text NOT NULL CHECK (state IN ('open', 'acknowledged', 'resolved')),
  field_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('no_monitoring', 'overdue_task')),
  task_id uuid,
  opened_at timestamptz NOT NULL,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE
);
CREATE INDEX ON alerts (task_id, org_id);
CREATE INDEX ON alerts (field_id, org_id);
CREATE INDEX alerts_changes ON alerts (org_id, change_number) WHERE change_number > 0;
CREATE INDEX alerts_history ON alerts (org_id, farm_id, opened_at, id) WHERE change_number > 0;
CREATE INDEX alerts_resident ON alerts (org_id, id) WHERE state IN ('open', 'acknowledged');

CREATE TABLE conflicts (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  losing_record json NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX conflicts_changes ON conflicts (org_id, change_number) WHERE change_number > 0;

CREATE TABLE inspections (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  field_id uuid NOT NULL,
  at timestamptz NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  notes text NOT NULL,
  weeds json NOT NULL,
  pests json NOT NULL,
  diseases json NOT NULL,
  candelilla json,
  water_stress json,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON inspections (field_id, org_id);
CREATE INDEX inspections_changes ON inspections (org_id, change_number) WHERE change_number > 0;
CREATE INDEX inspections_history ON inspections (org_id, field_id, at, id) WHERE change_number > 0;

CREATE TABLE photos (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  inspection_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  caption text NOT NULL,
  storage_key text NOT NULL,
  field_id uuid NOT NULL,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, inspection_id) REFERENCES inspections ON DELETE CASCADE,
  UNIQUE (storage_key),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON photos (inspection_id, org_id);
CREATE INDEX photos_changes ON photos (org_id, change_number) WHERE change_number > 0;
CREATE INDEX photos_history ON photos (org_id, field_id, taken_at, id) WHERE change_number > 0;

CREATE TABLE yield_estimates (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  field_id uuid NOT NULL,
  date date NOT NULL,
  stalks_per_m double precision NOT NULL CHECK (stalks_per_m >= 0),
  stalk_weight_kg double precision NOT NULL CHECK (stalk_weight_kg >= 0),
  samples json NOT NULL,
  area_ha double precision NOT NULL,
  row_spacing_m double precision NOT NULL,
  farm_id uuid NOT NULL,
  tonnes double precision NOT NULL,
  t_per_ha double precision NOT NULL,
  created_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, field_id) REFERENCES fields ON DELETE CASCADE
);
CREATE INDEX ON yield_estimates (field_id, org_id);
CREATE INDEX yield_estimates_changes ON yield_estimates (org_id, change_number) WHERE change_number > 0;
CREATE INDEX yield_estimates_history ON yield_estimates (org_id, field_id, date, id) WHERE change_number > 0;

CREATE TABLE progress_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  task_id uuid NOT NULL,
  date date NOT NULL,
  ha double precision NOT NULL CHECK (ha > 0),
  workers integer NOT NULL CHECK (workers >= 0),
  note text NOT NULL,
  field_id uuid NOT NULL,
  farm_id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks ON DELETE CASCADE
);
CREATE INDEX ON progress_entries (task_id, org_id);
CREATE INDEX progress_entries_changes ON progress_entries (org_id, change_number) WHERE change_number > 0;
CREATE INDEX progress_entries_history ON progress_entries (org_id, farm_id, date, id) WHERE change_number > 0;

CREATE TABLE input_applications (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  task_id uuid NOT NULL,
  product_id uuid NOT NULL,
  rate_per_ha double precision NOT NULL CHECK (rate_per_ha > 0),
  total_qty double precision NOT NULL,
  date date NOT NULL,
  field_id uuid NOT NULL,
  plot_id uuid NOT NULL,
  farm_id uuid NOT NULL,
  is_total_overridden boolean NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  FOREIGN KEY (org_id, field_id) REFERENCES fields DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, product_id) REFERENCES products DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON input_applications (task_id, org_id);
CREATE INDEX ON input_applications (field_id, org_id);
CREATE INDEX ON input_applications (product_id, org_id);
CREATE INDEX input_applications_changes ON input_applications (org_id, change_number) WHERE change_number > 0;
CREATE INDEX input_applications_history ON input_applications (org_id, farm_id, date, id) WHERE change_number > 0;

CREATE TABLE machine_logs (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  machine_id uuid NOT NULL,
  task_id uuid,
  date date NOT NULL,
  start_hours double precision NOT NULL CHECK (start_hours >= 0),
  end_hours double precision NOT NULL CHECK (end_hours >= 0),
  fuel_l double precision CHECK (fuel_l >= 0),
  ha_worked double precision CHECK (ha_worked >= 0),
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, machine_id) REFERENCES machines DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks DEFERRABLE INITIALLY DEFERRED,
  CHECK (end_hours > start_hours)
);
CREATE INDEX ON machine_logs (machine_id, org_id);
CREATE INDEX ON machine_logs (task_id, org_id);
CREATE INDEX machine_logs_changes ON machine_logs (org_id, change_number) WHERE change_number > 0;
CREATE INDEX machine_logs_history ON machine_logs (org_id, machine_id, date, id) WHERE change_number > 0;

CREATE TABLE deliveries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  version uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  author_id uuid,
  editor_id uuid,
  front_id uuid NOT NULL,
  field_id uuid NOT NULL,
  ticket text NOT NULL,
  date timestamptz NOT NULL,
  gross_kg double precision NOT NULL CHECK (gross_kg > 0),
  tare_kg double precision NOT NULL CHECK (tare_kg >= 0),
  truck text NOT NULL,
  is_partial_cut boolean NOT NULL,
  farm_id uuid NOT NULL,
  net_kg double precision NOT NULL,
  ticket_key text NOT NULL,
  day date NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, front_id) REFERENCES harvest_fronts ON DELETE CASCADE,
  FOREIGN KEY (org_id, field_id) REFERENCES fields DEFERRABLE INITIALLY DEFERRED,
  UNIQUE (front_id, org_id, ticket_key) DEFERRABLE INITIALLY DEFERRED,
  CHECK (net_kg > 0)
);
CREATE INDEX ON deliveries (field_id, org_id);
CREATE INDEX deliveries_changes ON deliveries (org_id, change_number) WHERE change_number > 0;
CREATE INDEX deliveries_history ON deliveries (org_id, front_id, day, id) WHERE change_number > 0;

-- The last change number given out. A writer locks the row until it commits, so numbers become visible in order.
CREATE TABLE change_counters (
  org_id uuid PRIMARY KEY REFERENCES organizations (id) ON DELETE CASCADE,
  change_number bigint NOT NULL
);

CREATE TABLE tombstones (
  org_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  record_type text NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (org_id, id, record_type)
);
CREATE INDEX tombstones_changes ON tombstones (org_id, change_number) WHERE change_number > 0;

-- The first outcome of each mutation that a device sent, which a repeat of it gets again. A foreign key would double
-- the cost of a row, so deleteOrganization deletes these rows itself.
CREATE TABLE applied_mutations (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('applied', 'superseded')),
  has_conflict boolean NOT NULL,
  PRIMARY KEY (org_id, id)
);

-- Files to remove from the media directory. An entry outlives its organisation.
CREATE TABLE media_deletions (
  storage_key text PRIMARY KEY,
  due_at timestamptz NOT NULL
);

-- Exactly one row. Replacing sync_epoch after a restore makes every device download again.
CREATE TABLE database_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_state DEFAULT VALUES;
