-- +goose Up

ALTER TABLE players ADD COLUMN is_erased boolean NOT NULL DEFAULT false;
GRANT UPDATE (is_erased) ON players TO rallyline_api;

-- +goose StatementBegin
-- Players whose reports and comments the user may read: as staff, or through a confirmed link.
CREATE FUNCTION get_private_player_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 20 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT id FROM players
  WHERE NOT is_erased
    AND (team_id = ANY(ARRAY(SELECT get_staff_team_ids())) OR id = ANY(ARRAY(SELECT get_confirmed_player_ids())));
END $$;

-- A reel's title often holds its athlete's name, and is drawn into the video.
CREATE FUNCTION erase_player_reel_titles() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reel_ids uuid[] := ARRAY(
    SELECT id FROM reels WHERE team_id = NEW.team_id AND (player_id = NEW.id OR strpos(title, OLD.name) > 0));
BEGIN
  UPDATE reels SET title = 'Highlights' WHERE id = ANY(reel_ids);
  PERFORM restart_reel_rendering(id) FROM reels WHERE id = ANY(reel_ids) AND has_title_card AND status <> 'draft' ORDER BY id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER players_erase_reel_titles AFTER UPDATE OF is_erased ON players
FOR EACH ROW WHEN (NEW.is_erased AND NOT OLD.is_erased) EXECUTE FUNCTION erase_player_reel_titles();

-- A report is computed for each request and has no row for a policy to guard, so this refuses in its place.
CREATE FUNCTION require_report_access(player_id uuid) RETURNS void LANGUAGE sql
RETURN require_access(
  EXISTS (SELECT FROM players WHERE id = player_id AND NOT is_erased),
  player_id IN (SELECT get_private_player_ids())
);
