-- +goose Up

-- In these tables NULL means that the analysis could not tell.
CREATE TABLE rallies (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  index integer NOT NULL,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  set_no integer NOT NULL CHECK (set_no >= 1),
  server text CHECK (server IN ('home', 'away')),
  winner text CHECK (winner IN ('home', 'away')),
  points_home integer NOT NULL,
  points_away integer NOT NULL,
  home_rotation integer CHECK (home_rotation BETWEEN 1 AND 6),
  away_rotation integer CHECK (away_rotation BETWEEN 1 AND 6),
  home_end text CHECK (home_end IN ('near', 'far', 'left', 'right')),
  has_gap boolean NOT NULL,
  UNIQUE (match_id, team_id, id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CALL enable_row_security('rallies');

CREATE TABLE actions (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  rally_id uuid NOT NULL,
  -- The order within the rally. An attack and its block can share a t_ms.
  index integer NOT NULL,
  team_side text NOT NULL CHECK (team_side IN ('home', 'away')),
  player_id uuid,
  jersey_detected integer,
  cluster_id uuid,
  type text NOT NULL CHECK (type IN ('serve', 'pass', 'set', 'attack', 'block', 'dig')),
  outcome text CHECK (outcome IN ('point', 'error', 'continue')),
  t_ms integer NOT NULL,
  court_x double precision,
  court_y double precision,
  target_x double precision,
  target_y double precision,
  rotation integer CHECK (rotation BETWEEN 1 AND 6),
  confidence double precision NOT NULL,
  pass_rating integer CHECK (pass_rating BETWEEN 0 AND 3),
  is_free_ball boolean NOT NULL,
  is_blocked boolean NOT NULL,
  blockers jsonb,
  speed_kmh double precision,
  contact_height_meters double precision,
  player_box jsonb,
  is_confirmed boolean NOT NULL,
  CONSTRAINT actions_roster_is_home CHECK (player_id IS NULL OR team_side = 'home'),
  FOREIGN KEY (match_id, team_id, rally_id) REFERENCES rallies (match_id, team_id, id) ON DELETE CASCADE,
  FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE SET NULL (player_id)
);
CREATE INDEX ON actions (match_id, rally_id);
CREATE INDEX ON actions (player_id) WHERE player_id IS NOT NULL;
CALL enable_row_security('actions');

-- The next two tables are derived from the first two, in the transaction that changes them, so that
-- season figures never read a season's actions.

-- Each team's value of every statistic in one match.
CREATE TABLE match_totals (
  match_id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  home jsonb NOT NULL,
  away jsonb NOT NULL,
  flagged_count integer NOT NULL,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CALL enable_row_security('match_totals');

-- The same counts divided by player, rotation, zone and so on. 0 and '' mean unknown or not applicable.
CREATE TABLE tally_cells (
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  team_side text NOT NULL,
  stat text NOT NULL,
  player text NOT NULL,
  rotation integer NOT NULL,
  zone integer NOT NULL,
  direction text NOT NULL,
  pass_quality text NOT NULL,
  attacker text NOT NULL,
  count integer NOT NULL,
  flagged_count integer NOT NULL,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON tally_cells (match_id, team_side, stat);
CALL enable_row_security('tally_cells');

GRANT SELECT ON rallies, actions, match_totals, tally_cells TO rallyline_api;
CREATE POLICY member_select ON rallies FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY member_select ON actions FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY member_select ON match_totals FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY member_select ON tally_cells FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
