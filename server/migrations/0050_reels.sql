-- +goose Up

CREATE TABLE reels (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  owner_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
  -- The athlete who made every touch of the reel, or NULL for a team's reel.
  player_id uuid,
  title text NOT NULL,
  orientation text NOT NULL CHECK (orientation IN ('landscape', 'portrait')),
  has_title_card boolean NOT NULL,
  has_marker boolean NOT NULL,

  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'rendering', 'ready', 'failed')),
  progress double precision NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  -- Names the only video and poster that may be served.
  asset_id uuid CHECK ((asset_id IS NOT NULL) = (status = 'ready')),
  video_duration_ms integer,

  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (team_id, id),
  FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reels (owner_id);
CREATE INDEX ON reels (player_id);
CALL enable_row_security('reels');

CREATE UNIQUE INDEX IF NOT EXISTS actions_match_id_team_id_id_key ON actions (match_id, team_id, id);

-- A clip shows either one touch or one whole rally, and is deleted with it.
CREATE TABLE reel_clips (
  team_id uuid NOT NULL,
  reel_id uuid NOT NULL,
  index integer NOT NULL,
  match_id uuid NOT NULL,
  rally_id uuid,
  action_id uuid CHECK (num_nonnulls(rally_id, action_id) = 1),
  start_ms integer NOT NULL,
  end_ms integer NOT NULL CHECK (end_ms > start_ms),
  PRIMARY KEY (reel_id, index),
  FOREIGN KEY (team_id, reel_id) REFERENCES reels (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (match_id, team_id, rally_id) REFERENCES rallies (match_id, team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (match_id, team_id, action_id) REFERENCES actions (match_id, team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reel_clips (match_id, action_id);
CREATE INDEX ON reel_clips (rally_id) WHERE rally_id IS NOT NULL;
CALL enable_row_security('reel_clips');

GRANT SELECT, DELETE,
  INSERT (id, team_id, player_id, title, orientation, has_title_card, has_marker),
  UPDATE (player_id, title, orientation, has_title_card, has_marker)
  ON reels TO rallyline_api;
CREATE POLICY staff_access ON reels TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY family_select ON reels FOR SELECT TO rallyline_api
  USING (player_id = ANY(ARRAY(SELECT get_confirmed_player_ids())));
CREATE POLICY family_write_own ON reels TO rallyline_api
  USING (owner_id = get_user_id() AND player_id = ANY(ARRAY(SELECT get_confirmed_player_ids())));

-- The subqueries are subject to the policies of reels.
GRANT SELECT, INSERT, DELETE ON reel_clips TO rallyline_api;
CREATE POLICY staff_access ON reel_clips TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY family_select ON reel_clips FOR SELECT TO rallyline_api
  USING (EXISTS (SELECT FROM reels WHERE reels.id = reel_id));
CREATE POLICY family_delete_own ON reel_clips FOR DELETE TO rallyline_api
  USING (EXISTS (SELECT FROM reels WHERE reels.id = reel_id AND owner_id = get_user_id()));
CREATE POLICY family_insert_athlete_touch ON reel_clips FOR INSERT TO rallyline_api
  WITH CHECK (EXISTS (
    SELECT FROM reels JOIN actions USING (player_id)
    WHERE reels.id = reel_id AND actions.id = action_id AND owner_id = get_user_id()));

-- +goose StatementBegin
-- Cancels a reel's rendering, and removes the files to which its row no longer refers.
CREATE FUNCTION cancel_reel_rendering(target_reel_id uuid) RETURNS void LANGUAGE sql AS $$
  DELETE FROM public.jobs WHERE kind IN ('render_reel', 'render_long_reel') AND subject_id = target_reel_id;
  SELECT public.request_job('remove_reel_files', target_reel_id, NULL);
$$;

-- Withdraws a reel's video at once, and renders its current clips. With no clip, it becomes a draft.
CREATE FUNCTION restart_reel_rendering(target_reel_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  long_reel_duration_ms CONSTANT integer := 10 * 60 * 1000;
  duration_ms bigint := (SELECT sum(end_ms - start_ms) FROM public.reel_clips WHERE reel_id = target_reel_id);
BEGIN
  UPDATE public.reels
  SET status = CASE WHEN duration_ms IS NULL THEN 'draft' ELSE 'rendering' END,
    progress = 0, asset_id = NULL, video_duration_ms = NULL
  WHERE id = target_reel_id;
  PERFORM public.cancel_reel_rendering(target_reel_id);
  IF duration_ms IS NOT NULL THEN
    PERFORM public.request_job(
      CASE WHEN duration_ms > long_reel_duration_ms THEN 'render_long_reel' ELSE 'render_reel' END, target_reel_id, NULL);
  END IF;
END $$;

-- Renders a draft or retries a failed reel. Does nothing in any other status.
CREATE FUNCTION request_reel_rendering(target_reel_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target reels;
  is_staff boolean;
BEGIN
  SELECT * INTO target FROM reels WHERE id = target_reel_id FOR NO KEY UPDATE;
  is_staff := target.team_id IN (SELECT get_staff_team_ids());
  PERFORM require_access(
    is_staff OR target.player_id IN (SELECT get_confirmed_player_ids()), is_staff OR target.owner_id = get_user_id());
  IF target.status IN ('draft', 'failed') THEN
    PERFORM restart_reel_rendering(target.id);
  END IF;
END $$;

CREATE FUNCTION restart_reels_of_deleted_clips() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM restart_reel_rendering(id) FROM reels
  WHERE id IN (SELECT reel_id FROM deleted_clips) AND status <> 'draft' ORDER BY id;
  RETURN NULL;
END $$;

CREATE FUNCTION restart_reels_of_renamed_player() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM restart_reel_rendering(id) FROM reels WHERE player_id = NEW.id AND has_title_card AND status <> 'draft' ORDER BY id;
  RETURN NULL;
END $$;

CREATE FUNCTION cancel_rendering_of_deleted_reel() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM cancel_reel_rendering(OLD.id);
  RETURN NULL;
END $$;
-- +goose StatementEnd

-- Clips are deleted by cascade, with their match or with a touch that a correction removes.
CREATE TRIGGER reel_clips_deleted AFTER DELETE ON reel_clips REFERENCING OLD TABLE AS deleted_clips
  FOR EACH STATEMENT EXECUTE FUNCTION restart_reels_of_deleted_clips();
-- A title card shows the athlete's name, which an erasure must remove from the video too.
CREATE TRIGGER reel_athlete_renamed AFTER UPDATE OF name ON players
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION restart_reels_of_renamed_player();
CREATE TRIGGER reel_deleted AFTER DELETE ON reels
  FOR EACH ROW EXECUTE FUNCTION cancel_rendering_of_deleted_reel();
