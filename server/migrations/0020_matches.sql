-- +goose Up

CREATE TABLE matches (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  opponent text NOT NULL,
  date timestamptz NOT NULL,
  discipline text NOT NULL CHECK (discipline IN ('indoor', 'beach')),
  location text NOT NULL DEFAULT '',
  best_of integer NOT NULL CHECK (best_of IN (3, 5)),
  -- best_of was left at its default, so the sets that were played decide it.
  is_best_of_assumed boolean NOT NULL DEFAULT false,
  set_target integer NOT NULL,
  deciding_set_target integer NOT NULL,
  point_cap integer CONSTRAINT point_cap_reaches_targets CHECK (point_cap >= greatest(set_target, deciding_set_target)),

  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'live', 'uploading', 'processing', 'ready', 'failed')),
  -- The step of processing that is running, or that failed.
  stage text CHECK (stage IN ('preparing', 'analyzing', 'scoring')),
  stage_progress double precision NOT NULL DEFAULT 0 CHECK (stage_progress BETWEEN 0 AND 1),
  analysis_started_at timestamptz,
  failure_reason text,
  is_retryable boolean NOT NULL DEFAULT false,

  video_asset_id uuid,
  thumbnail_id uuid,
  duration_ms integer NOT NULL DEFAULT 0,
  is_video_truncated boolean NOT NULL DEFAULT false,
  has_missing_parts boolean NOT NULL DEFAULT false,

  notices jsonb,
  is_side_provisional boolean NOT NULL DEFAULT false,
  sets jsonb,
  sets_home integer NOT NULL DEFAULT 0,
  sets_away integer NOT NULL DEFAULT 0,
  rally_count integer NOT NULL DEFAULT 0,

  created_by uuid DEFAULT get_user_id() REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (team_id, id)
);
CREATE INDEX ON matches (team_id, date, id);
CREATE INDEX ON matches (created_by);

CALL enable_row_security('matches');
-- The other columns are written by workers and by triggers on sessions.
GRANT SELECT, DELETE,
  INSERT (id, team_id, opponent, date, discipline, location, best_of, is_best_of_assumed, set_target, deciding_set_target,
    point_cap, created_at),
  UPDATE (opponent, date, discipline, location, best_of, is_best_of_assumed, set_target, deciding_set_target, point_cap)
  ON matches TO rallyline_api;
CREATE POLICY member_select ON matches FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY filming_insert ON matches FOR INSERT TO rallyline_api
  WITH CHECK (team_id = ANY(ARRAY(SELECT get_filming_team_ids())));
CREATE POLICY staff_update ON matches FOR UPDATE TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY staff_delete ON matches FOR DELETE TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY creator_delete ON matches FOR DELETE TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_filming_team_ids())) AND created_by = get_user_id() AND status = 'scheduled');

-- Removes letter case, accents and apostrophes, so that "st marys" finds "St. Mary’s" and "leon" finds "León".
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(lower(normalize(value, NFD)), '[\u0300-\u036f\u2019'']', '', 'g');
