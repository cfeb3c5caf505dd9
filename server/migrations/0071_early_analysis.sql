-- +goose Up

-- A time range of an uploaded file whose picture one job transcodes. The rows exist until the match is ready.
CREATE TABLE upload_parts (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  session_id uuid NOT NULL,
  -- The session's byte_count when the part was planned. A late chunk outdates the part.
  session_byte_count bigint NOT NULL,
  first_chunk_index integer NOT NULL,
  chunk_count integer NOT NULL,
  -- The video time at which the file starts. start_ms and end_ms count from there.
  file_start_ms integer NOT NULL,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  frame_rate text NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'transcoded', 'unreadable')),
  UNIQUE (team_id, id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON upload_parts (match_id);
CREATE INDEX ON upload_parts (session_id);
CALL enable_row_security('upload_parts');

ALTER TABLE analysis_ranges
  -- While it is set, the range is read from the part's uploaded file.
  ADD COLUMN upload_part_id uuid UNIQUE,
  -- The range was filmed minutes before it arrived, so it is observed before any backlog.
  ADD COLUMN is_live boolean NOT NULL DEFAULT false,
  ADD FOREIGN KEY (team_id, upload_part_id) REFERENCES upload_parts (team_id, id) ON DELETE SET NULL (upload_part_id);

-- +goose StatementBegin
CREATE FUNCTION delete_provisional_result() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM analysis_ranges WHERE match_id = OLD.match_id;
  DELETE FROM match_analyses WHERE match_id = OLD.match_id;
  DELETE FROM comments WHERE match_id = OLD.match_id;
  DELETE FROM playlists WHERE match_id = OLD.match_id;
  DELETE FROM rallies WHERE match_id = OLD.match_id;
  DELETE FROM match_totals WHERE match_id = OLD.match_id;
  DELETE FROM tally_cells WHERE match_id = OLD.match_id;
  UPDATE matches SET notices = NULL, is_side_provisional = false, sets = NULL, sets_home = 0, sets_away = 0, rally_count = 0
  WHERE id = OLD.match_id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

-- A session can be discarded only while its match has no video, so any result is provisional.
CREATE TRIGGER session_discarded AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION delete_provisional_result();
