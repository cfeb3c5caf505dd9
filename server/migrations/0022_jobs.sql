-- +goose Up

-- Unfinished background work. A job is requested in the transaction that makes it necessary, and
-- Redis only delivers it, so losing Redis loses no work.
CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  -- Deleting this match cancels the job.
  match_id uuid REFERENCES matches ON DELETE CASCADE,
  -- Only the current attempt may commit results.
  attempt integer NOT NULL DEFAULT 1,
  failure_count integer NOT NULL DEFAULT 0,
  -- NULL while the job runs, unless it has been requested again since it started.
  run_at timestamptz,
  -- When the current attempt was last sent to Redis.
  dispatched_at timestamptz,
  -- NULL unless the job is running.
  heartbeat_at timestamptz,
  UNIQUE (kind, subject_id)
);
CREATE INDEX ON jobs (match_id);
CREATE INDEX ON jobs (run_at) WHERE dispatched_at IS NULL;
CALL enable_row_security('jobs');

-- A stretch of video time whose observations are stored under its id. It is read from its camera
-- file if it has one, and otherwise from the match's video.
CREATE TABLE analysis_ranges (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  camera_file_id uuid UNIQUE,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  progress double precision NOT NULL,
  is_complete boolean NOT NULL,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, camera_file_id) REFERENCES camera_files (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON analysis_ranges (match_id);
CALL enable_row_security('analysis_ranges');

-- The input from which a match's rallies were last interpreted.
CREATE TABLE match_analyses (
  match_id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  -- The jersey numbers at the time, so that renumbering a player changes no history.
  roster jsonb,
  evidence json,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CALL enable_row_security('match_analyses');

-- The API's role cannot write jobs. It requests them only through the SECURITY DEFINER functions below.

-- +goose StatementBegin
-- Jobs of one kind and subject never overlap: a request for a running job runs it again afterwards.
CREATE FUNCTION request_job(job_kind text, job_subject_id uuid, job_match_id uuid, delay interval DEFAULT '0')
RETURNS void LANGUAGE sql AS $$
  INSERT INTO public.jobs (kind, subject_id, match_id, run_at)
  VALUES (job_kind, job_subject_id, job_match_id, now() + delay)
  ON CONFLICT (kind, subject_id) DO UPDATE SET run_at = least(jobs.run_at, excluded.run_at)
$$;

-- Recomputes the rallies of an analysed match from its stored observations.
CREATE FUNCTION request_interpretation(target_match_id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT public.request_job('interpret_match', id, id) FROM public.matches
  WHERE id = target_match_id AND status IN ('processing', 'ready')
    AND EXISTS (SELECT FROM public.analysis_ranges WHERE match_id = target_match_id)
$$;

CREATE FUNCTION start_processing(target_match_id uuid) RETURNS void LANGUAGE sql AS $$
  UPDATE public.matches
  SET status = 'processing', stage = 'preparing', stage_progress = 0, failure_reason = NULL, is_retryable = false
  WHERE id = target_match_id;
  SELECT public.request_job(
    CASE WHEN EXISTS (SELECT FROM public.sessions WHERE match_id = target_match_id AND kind <> 'upload')
      THEN 'package_recording' ELSE 'prepare_upload' END,
    target_match_id, target_match_id);
$$;

-- A retry keeps the ranges that are complete; a ready match is observed afresh. Returns false when the
-- match's video has not arrived.
CREATE FUNCTION restart_analysis(target_match_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target matches;
BEGIN
  SELECT * INTO target FROM matches WHERE id = target_match_id;
  PERFORM require_access(target.team_id IN (SELECT get_member_team_ids()), target.team_id IN (SELECT get_staff_team_ids()));
  IF target.status = 'ready' AND target.video_asset_id IS NOT NULL THEN
    DELETE FROM analysis_ranges WHERE match_id = target.id;
    -- Whoever played keeps the number that they wore. The others get their current one, which repairs a mistyped number.
    UPDATE match_analyses SET roster = (
      SELECT jsonb_agg(player) FROM jsonb_path_query(roster, '$[*]') AS player
      WHERE (player ->> 'id')::uuid IN (SELECT player_id FROM actions WHERE actions.match_id = target.id))
    WHERE match_id = target.id;
  ELSIF target.status <> 'failed' THEN
    RETURN target.status = 'processing';
  END IF;
  -- Such a match keeps its chunks, so files that were unreadable get another try.
  IF target.has_missing_parts OR target.is_video_truncated OR (target.status = 'failed' AND NOT target.is_retryable) THEN
    DELETE FROM camera_files USING sessions WHERE sessions.id = session_id AND match_id = target.id;
    UPDATE sessions SET published_byte_count = NULL WHERE match_id = target.id;
  END IF;
  PERFORM start_processing(target.id);
  RETURN true;
END $$;

CREATE FUNCTION update_match_from_session() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.state = 'uploaded' OR (NEW.is_abandoned AND NOT OLD.is_abandoned AND NEW.byte_count > 0) THEN
    PERFORM start_processing(NEW.match_id);
  ELSIF NOT NEW.is_abandoned OR NEW.byte_count = 0 THEN
    UPDATE matches SET stage = NULL, stage_progress = 0, failure_reason = NULL, is_retryable = false, status = CASE
      WHEN NEW.is_abandoned THEN 'scheduled'
      WHEN NEW.kind <> 'live' OR NEW.state = 'ended' THEN 'uploading'
      -- Late chunks of an abandoned stream do not make it live again.
      WHEN NEW.state = 'interrupted' AND status <> 'live' THEN 'uploading'
      ELSE 'live' END
    WHERE id = NEW.match_id;
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION reset_match_of_deleted_session() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM jobs WHERE match_id = OLD.match_id;
  UPDATE matches
  SET status = 'scheduled', stage = NULL, stage_progress = 0, failure_reason = NULL, is_retryable = false, thumbnail_id = NULL
  WHERE id = OLD.match_id;
  PERFORM request_job('remove_unused_files', OLD.match_id, NULL);
  RETURN NULL;
END $$;

CREATE FUNCTION request_packaging() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM request_job('package_recording', match_id, match_id) FROM sessions WHERE id = NEW.session_id AND kind <> 'upload';
  RETURN NULL;
END $$;

CREATE FUNCTION request_interpretation_of_new_format() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM request_interpretation(NEW.id);
  RETURN NULL;
END $$;

CREATE FUNCTION request_file_removal() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM request_job('remove_unused_files', OLD.id, NULL);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER session_created AFTER INSERT ON sessions
  FOR EACH ROW EXECUTE FUNCTION update_match_from_session();
CREATE TRIGGER session_state_changed AFTER UPDATE ON sessions
  FOR EACH ROW WHEN ((OLD.state, OLD.is_abandoned) <> (NEW.state, NEW.is_abandoned))
  EXECUTE FUNCTION update_match_from_session();
CREATE TRIGGER session_deleted AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION reset_match_of_deleted_session();
CREATE TRIGGER chunk_stored AFTER INSERT ON chunks
  FOR EACH ROW EXECUTE FUNCTION request_packaging();
-- An assumed best_of is a result of the interpretation, so its change requests none.
CREATE TRIGGER match_format_changed AFTER UPDATE ON matches
  FOR EACH ROW WHEN ((OLD.best_of <> NEW.best_of AND NOT NEW.is_best_of_assumed)
    OR (OLD.discipline, OLD.set_target, OLD.deciding_set_target, OLD.point_cap)
    IS DISTINCT FROM (NEW.discipline, NEW.set_target, NEW.deciding_set_target, NEW.point_cap))
  EXECUTE FUNCTION request_interpretation_of_new_format();
-- A trigger, because deleting a team or an account deletes matches by cascade.
CREATE TRIGGER match_deleted AFTER DELETE ON matches
  FOR EACH ROW EXECUTE FUNCTION request_file_removal();
