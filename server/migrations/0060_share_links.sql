-- +goose Up

-- Revoking a link deletes its row.
CREATE TABLE share_links (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  target_type text NOT NULL,
  match_id uuid,
  reel_id uuid,
  player_id uuid,
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(player_id, reel_id, match_id)) STORED,
  created_by uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  expires_at timestamptz NOT NULL,
  CHECK (CASE target_type
    WHEN 'match' THEN num_nonnulls(reel_id, player_id) = 0
    WHEN 'reel' THEN num_nonnulls(match_id, player_id) = 0
    -- A stat card without a match covers the season.
    WHEN 'stat' THEN player_id IS NOT NULL AND reel_id IS NULL
    ELSE false END),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, reel_id) REFERENCES reels (team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON share_links (team_id, created_at);
CREATE INDEX ON share_links (created_by);

CALL enable_row_security('share_links');
GRANT SELECT, DELETE, INSERT (id, team_id, token, target_type, match_id, reel_id, player_id, expires_at)
  ON share_links TO rallyline_api;
CREATE POLICY staff_access ON share_links TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY family_own_athlete ON share_links TO rallyline_api
  USING (
    created_by = get_user_id()
    AND coalesce(player_id, (SELECT reels.player_id FROM reels WHERE reels.id = reel_id))
      = ANY(ARRAY(SELECT get_confirmed_player_ids()))
  );

-- +goose StatementBegin
-- All that a token reveals to a caller with no user. The link itself is then read as its creator,
-- so it works only while the policies above would let them create it again.
CREATE FUNCTION find_share_link_creator(link_token text) RETURNS TABLE (created_by uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT share_links.created_by FROM share_links WHERE token = link_token;
END $$;

CREATE FUNCTION revoke_links_of_erased_player() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM share_links
  WHERE team_id = NEW.team_id AND (player_id = NEW.id OR reel_id IN (SELECT id FROM reels WHERE player_id = NEW.id));
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER shared_athlete_erased AFTER UPDATE OF is_erased ON players
  FOR EACH ROW WHEN (NEW.is_erased) EXECUTE FUNCTION revoke_links_of_erased_player();
