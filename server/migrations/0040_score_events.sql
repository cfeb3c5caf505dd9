-- +goose Up

CREATE INDEX ON sessions (scorer_token) WHERE scorer_token IS NOT NULL;

-- A member who has scanned a session's QR code.
CREATE TABLE scorers (
  team_id uuid NOT NULL,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A copy, because members who are not staff cannot read each other's rows in users.
  display_name text NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, user_id),
  FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON scorers (user_id);

CALL enable_row_security('scorers');
GRANT SELECT, INSERT, UPDATE (display_name, joined_at) ON scorers TO rallyline_api;
CREATE POLICY members_read ON scorers FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY members_join ON scorers TO rallyline_api
  USING (user_id = get_user_id() AND team_id = ANY(ARRAY(SELECT team_id FROM get_team_access() WHERE role <> 'viewer')));

-- Append-only: an undo is an event too.
CREATE TABLE score_events (
  id uuid NOT NULL,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  -- The match's session at the time, if it had one. Discarding a recording discards its score.
  session_id uuid,
  seq integer NOT NULL CHECK (seq >= 1),
  -- The phone's estimate of video time. Readers prefer get_video_time_ms(match_id, occurred_at).
  ts_ms integer NOT NULL,
  occurred_at timestamptz,
  type text NOT NULL CHECK (type IN ('point_home', 'point_away', 'undo', 'set_end')),
  server text NOT NULL CHECK (server IN ('home', 'away')),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (match_id, seq),
  UNIQUE (id, match_id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, session_id) REFERENCES sessions (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON score_events (session_id);
CREATE INDEX ON score_events (created_by);

CALL enable_row_security('score_events');
GRANT SELECT, INSERT ON score_events TO rallyline_api;
CREATE POLICY members_read ON score_events FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY filmers_and_scorers_insert ON score_events FOR INSERT TO rallyline_api
  WITH CHECK (created_by = get_user_id() AND (
    team_id = ANY(ARRAY(SELECT get_filming_team_ids()))
    OR EXISTS (
      SELECT FROM scorers JOIN sessions ON sessions.id = scorers.session_id
      WHERE sessions.match_id = score_events.match_id AND scorers.user_id = get_user_id())
  ));

-- +goose StatementBegin
CREATE FUNCTION request_interpretation_of_new_score() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM request_interpretation(NEW.match_id);
  RETURN NULL;
END $$;
-- +goose StatementEnd

-- Taps that waited on an offline phone can arrive after the analysis.
CREATE TRIGGER score_event_stored AFTER INSERT ON score_events
  FOR EACH ROW EXECUTE FUNCTION request_interpretation_of_new_score();
