-- +goose Up

-- Keeps a match's score when another video replaces the session in which it was scored.
CREATE FUNCTION detach_score_events(target_session_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE score_events SET session_id = NULL
  WHERE session_id = target_session_id AND team_id IN (SELECT get_filming_team_ids())
$$;
