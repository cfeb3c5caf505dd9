-- +goose Up

CREATE TABLE playlists (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  name text NOT NULL,
  -- An ordered array. The id of a deleted rally stays, so that undoing the deletion restores the playlist.
  rally_ids jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON playlists (match_id);
CALL enable_row_security('playlists');

GRANT SELECT, DELETE, INSERT (id, team_id, match_id, name, rally_ids), UPDATE (name, rally_ids) ON playlists TO rallyline_api;
CREATE POLICY member_select ON playlists FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY staff_write ON playlists TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
