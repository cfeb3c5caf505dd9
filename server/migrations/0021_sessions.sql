-- +goose Up

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('upload', 'record', 'live')),
  state text NOT NULL DEFAULT 'idle' CHECK (state IN ('idle', 'capturing', 'interrupted', 'ended', 'uploaded')),
  state_changed_at timestamptz NOT NULL DEFAULT now(),
  -- When the phone first reported the end.
  ended_at timestamptz,
  -- The phone went silent, so the server processed what it had. A new chunk clears this.
  is_abandoned boolean NOT NULL DEFAULT false,
  scorer_token text,
  expected_byte_count bigint,
  byte_count bigint NOT NULL DEFAULT 0,
  -- The value of byte_count when the match's video was last written.
  published_byte_count bigint,
  -- The duration and rotation of the segments packaged so far.
  duration_ms integer NOT NULL DEFAULT 0,
  rotation integer NOT NULL DEFAULT 0,
  last_activity_at timestamptz NOT NULL DEFAULT now(),
  created_by uuid DEFAULT get_user_id() REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (team_id, id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON sessions (created_by);
CREATE INDEX ON sessions (last_activity_at) WHERE state <> 'uploaded' AND NOT is_abandoned;

-- A row exists only for bytes that are synced to disk.
CREATE TABLE chunks (
  team_id uuid NOT NULL,
  session_id uuid NOT NULL,
  index integer NOT NULL,
  file_index integer NOT NULL,
  is_file_start boolean NOT NULL,
  is_file_end boolean NOT NULL,
  captured_at timestamptz,
  byte_count bigint NOT NULL,
  checksum bigint NOT NULL,
  PRIMARY KEY (session_id, index),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE
);

-- A camera file, packaged as the HLS segment named by id. An unreadable file has no segment, and
-- start_ms = end_ms.
CREATE TABLE camera_files (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  session_id uuid NOT NULL,
  first_chunk_index integer NOT NULL,
  chunk_count integer NOT NULL,
  captured_at timestamptz,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  rotation integer NOT NULL,
  is_truncated boolean NOT NULL,
  parameter_set_hash text NOT NULL,
  UNIQUE (session_id, first_chunk_index),
  UNIQUE (team_id, id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON camera_files (session_id, captured_at);

CALL enable_row_security('sessions');
GRANT SELECT, DELETE,
  INSERT (id, team_id, match_id, kind, state, state_changed_at, ended_at, scorer_token, expected_byte_count,
    last_activity_at, created_at),
  UPDATE (state, state_changed_at, ended_at, is_abandoned, scorer_token, byte_count, last_activity_at)
  ON sessions TO rallyline_api;
CREATE POLICY member_select ON sessions FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY staff_write ON sessions TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY creator_write ON sessions TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_filming_team_ids())) AND created_by = get_user_id());
CREATE POLICY filming_delete_empty ON sessions FOR DELETE TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_filming_team_ids())) AND byte_count = 0);

CALL enable_row_security('chunks');
GRANT SELECT, INSERT ON chunks TO rallyline_api;
CREATE POLICY member_select ON chunks FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY filming_insert ON chunks FOR INSERT TO rallyline_api
  WITH CHECK (team_id = ANY(ARRAY(SELECT get_filming_team_ids())));

CALL enable_row_security('camera_files');
GRANT SELECT ON camera_files TO rallyline_api;
CREATE POLICY member_select ON camera_files FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));

-- +goose StatementBegin
-- Converts a time on the server's clock to video time. A time in a gap between camera files gives the
-- start of the next file, and one after the last file is extrapolated. NULL without capture times.
CREATE FUNCTION get_video_time_ms(target_match_id uuid, occurred_at timestamptz) RETURNS integer
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  max_time_ms CONSTANT integer := 24 * 3600 * 1000;
  target_session_id uuid := (SELECT id FROM public.sessions WHERE match_id = target_match_id);
BEGIN
  RETURN least(
    (SELECT least(start_ms + extract(epoch FROM occurred_at - captured_at) * 1000, max_time_ms)
     FROM public.camera_files
     WHERE session_id = target_session_id AND captured_at <= occurred_at ORDER BY captured_at DESC LIMIT 1),
    (SELECT start_ms FROM public.camera_files
     WHERE session_id = target_session_id AND captured_at > occurred_at ORDER BY captured_at LIMIT 1));
END $$;
-- +goose StatementEnd
