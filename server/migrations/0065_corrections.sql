-- +goose Up

-- A coach's statements about a match. Every interpretation applies them in order, and an undo deletes one.
CREATE TABLE corrections (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  statement jsonb NOT NULL,
  -- The line in the history. It holds no name, because an athlete's name can be erased.
  summary text NOT NULL,
  -- The player whose name completes the summary.
  player_id uuid,
  -- The rallies that the correction removed or took a touch from, so that an undo can restore their ids.
  removed_rallies jsonb,
  -- The rows of reel_clips that were deleted with those, each with the status that its reel had.
  removed_reel_clips jsonb,
  author_id uuid DEFAULT get_user_id() REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON corrections (match_id, seq);
CREATE INDEX ON corrections (author_id);
CREATE INDEX ON corrections (player_id) WHERE player_id IS NOT NULL;
CALL enable_row_security('corrections');

GRANT SELECT, DELETE,
  INSERT (id, team_id, match_id, statement, summary, player_id, removed_rallies, removed_reel_clips, created_at)
  ON corrections TO rallyline_api;
CREATE POLICY staff_access ON corrections TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

-- A number that a libero wears besides the one on the roster.
CREATE TABLE libero_jerseys (
  team_id uuid NOT NULL,
  jersey integer NOT NULL CHECK (jersey BETWEEN 0 AND 99),
  player_id uuid NOT NULL,
  PRIMARY KEY (team_id, jersey),
  FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CALL enable_row_security('libero_jerseys');

GRANT SELECT, INSERT, UPDATE (player_id), DELETE ON libero_jerseys TO rallyline_api;
CREATE POLICY staff_access ON libero_jerseys TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

-- The review queue of the last interpretation.
ALTER TABLE match_analyses ADD COLUMN questions jsonb;

-- A correction interprets the match again in the coach's own transaction, so staff may write its results.
GRANT UPDATE (notices, is_side_provisional, sets, sets_home, sets_away, rally_count) ON matches TO rallyline_api;
GRANT SELECT, UPDATE (roster, questions) ON match_analyses TO rallyline_api;
GRANT INSERT, UPDATE, DELETE ON rallies, actions TO rallyline_api;
GRANT INSERT, DELETE ON match_totals, tally_cells TO rallyline_api;
CREATE POLICY staff_access ON match_analyses TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

-- One policy for each command keeps a second condition out of every member's SELECT.
-- +goose StatementBegin
DO $$
DECLARE
  is_staff CONSTANT text := 'team_id = ANY(ARRAY(SELECT get_staff_team_ids()))';
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['rallies', 'actions', 'match_totals', 'tally_cells'] LOOP
    EXECUTE format('CREATE POLICY staff_insert ON %I FOR INSERT TO rallyline_api WITH CHECK (%s)', table_name, is_staff);
    EXECUTE format('CREATE POLICY staff_update ON %I FOR UPDATE TO rallyline_api USING (%s)', table_name, is_staff);
    EXECUTE format('CREATE POLICY staff_delete ON %I FOR DELETE TO rallyline_api USING (%s)', table_name, is_staff);
  END LOOP;
END $$;

-- Has a worker detect the rallies again from the stored observations, which a changed court requires.
CREATE FUNCTION request_detection(target_match_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT request_interpretation(id) FROM matches WHERE id = target_match_id AND team_id IN (SELECT get_staff_team_ids())
$$;

CREATE FUNCTION is_detection_pending(target_match_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT EXISTS (
    SELECT FROM jobs JOIN matches ON matches.id = jobs.match_id
    WHERE kind = 'interpret_match' AND matches.id = target_match_id AND matches.team_id IN (SELECT get_staff_team_ids()))
$$;

-- Inserts the removed_reel_clips of an undone correction whose touch or rally is back, and renders their reels
-- again. A clip whose index has been taken since is left out.
CREATE FUNCTION restore_reel_clips(clips jsonb) RETURNS integer
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reel_ids uuid[];
BEGIN
  WITH restored AS (
    INSERT INTO reel_clips SELECT * FROM jsonb_populate_recordset(NULL::reel_clips, clips) AS clip
    WHERE clip.team_id IN (SELECT get_staff_team_ids())
      AND EXISTS (SELECT FROM reels WHERE id = clip.reel_id)
      AND (EXISTS (SELECT FROM actions WHERE id = clip.action_id) OR EXISTS (SELECT FROM rallies WHERE id = clip.rally_id))
    ON CONFLICT DO NOTHING RETURNING reel_id
  )
  SELECT ARRAY(SELECT reel_id FROM restored) INTO reel_ids;
  PERFORM restart_reel_rendering(id) FROM reels
  WHERE id = ANY(reel_ids) AND (
    status <> 'draft' OR NOT clips @> jsonb_build_array(jsonb_build_object('reel_id', id, 'reel_status', 'draft')))
  ORDER BY id;
  RETURN cardinality(reel_ids);
END $$;

-- A new roster entry claims the touches with its number in the matches that have them unassigned.
-- A match that is being scored may already have read the roster.
CREATE FUNCTION request_interpretation_for_new_player() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM request_interpretation(id) FROM matches
  WHERE team_id = NEW.team_id AND (stage = 'scoring' OR status = 'ready' AND EXISTS (
    SELECT FROM actions
    WHERE match_id = matches.id AND jersey_detected = NEW.jersey AND player_id IS NULL
      AND (team_side = 'home' OR is_side_provisional)))
  ORDER BY id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER player_added AFTER INSERT ON players
  FOR EACH ROW EXECUTE FUNCTION request_interpretation_for_new_player();
