-- +goose Up

CREATE TABLE clubs (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON clubs (owner_id);
CALL enable_row_security('clubs');

CREATE TABLE club_staff (
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'coach')),
  PRIMARY KEY (club_id, user_id)
);
CREATE INDEX ON club_staff (user_id);
CALL enable_row_security('club_staff');

ALTER TABLE clubs ADD CONSTRAINT clubs_owner_is_staff
  FOREIGN KEY (id, owner_id) REFERENCES club_staff DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE club_invitations (
  id uuid PRIMARY KEY,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  inviter_id uuid NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'coach')),
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  UNIQUE (club_id, email),
  FOREIGN KEY (club_id, inviter_id) REFERENCES club_staff ON DELETE CASCADE
);
CALL enable_row_security('club_invitations');

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  club_id uuid REFERENCES clubs ON DELETE SET NULL,
  name text NOT NULL,
  discipline text NOT NULL CHECK (discipline IN ('indoor', 'beach')),
  season text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON teams (club_id);
CALL enable_row_security('teams');

-- Apart from teams, because only staff may read the code.
CREATE TABLE invite_codes (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  code text NOT NULL UNIQUE CHECK (length(code) = 8)
);
CALL enable_row_security('invite_codes');

CREATE TABLE memberships (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'coach', 'player', 'parent')),
  -- Lets a player or parent record, stream and upload. Staff always may.
  can_film boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CALL enable_row_security('memberships');

CREATE TABLE players (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  name text NOT NULL,
  jersey integer NOT NULL CHECK (jersey BETWEEN 0 AND 99),
  position text NOT NULL CHECK (position IN ('S', 'OH', 'OPP', 'MB', 'L', 'DS', 'other')),
  archived_at timestamptz,
  UNIQUE (team_id, id)
);
CREATE UNIQUE INDEX players_jersey_unique ON players (team_id, jersey) WHERE archived_at IS NULL;
CALL enable_row_security('players');

-- The roster entry that a player is, or one that a parent follows.
CREATE TABLE athlete_links (
  team_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  player_id uuid NOT NULL,
  is_confirmed boolean NOT NULL,
  PRIMARY KEY (user_id, player_id),
  FOREIGN KEY (team_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  CONSTRAINT athlete_links_player_in_team
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON athlete_links (team_id, player_id);
CALL enable_row_security('athlete_links');

CREATE FUNCTION get_athlete_links(member_team_id uuid, member_id uuid) RETURNS jsonb LANGUAGE sql STABLE
RETURN to_jsonb(ARRAY(
  SELECT athlete_links FROM athlete_links WHERE team_id = member_team_id AND user_id = member_id ORDER BY player_id
));

CREATE FUNCTION is_staff_role(role text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN role IN ('admin', 'coach');

CREATE FUNCTION has_team_staff(target_team_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN EXISTS (SELECT FROM memberships WHERE team_id = target_team_id AND is_staff_role(role));

-- Raises memberships_keep_staff, with the team's name as its detail, when a team that still exists
-- has lost its last coach or admin and has no club to manage it. The lock orders two coaches who leave at once.
-- +goose StatementBegin
CREATE FUNCTION require_team_staff() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  team teams;
BEGIN
  SELECT * INTO team FROM teams WHERE id = OLD.team_id FOR NO KEY UPDATE;
  IF FOUND AND team.club_id IS NULL AND NOT has_team_staff(team.id) THEN
    RAISE check_violation USING CONSTRAINT = 'memberships_keep_staff', DETAIL = team.name;
  END IF;
  RETURN NULL;
END $$;

-- A team that leaves its club with no staff goes to the club admin who removed it.
CREATE FUNCTION assign_team_admin() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT has_team_staff(NEW.id) THEN
    INSERT INTO memberships (team_id, user_id, role) VALUES (NEW.id, get_user_id(), 'admin')
    ON CONFLICT (team_id, user_id) DO UPDATE SET role = excluded.role;
  END IF;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER memberships_keep_staff AFTER UPDATE OF role OR DELETE ON memberships
FOR EACH ROW WHEN (is_staff_role(OLD.role)) EXECUTE FUNCTION require_team_staff();
CREATE TRIGGER team_left_club AFTER UPDATE OF club_id ON teams
FOR EACH ROW WHEN (OLD.club_id IS NOT NULL AND NEW.club_id IS NULL) EXECUTE FUNCTION assign_team_admin();
