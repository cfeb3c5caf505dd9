-- +goose Up

-- The API cannot insert teams or memberships, since no policy can tell who is entitled to a new
-- one. These functions are the only ways in.

-- +goose StatementBegin
-- Creates a team with the user as its coach. Does nothing when new_team_id exists.
CREATE FUNCTION create_team(
  new_team_id uuid, team_club_id uuid, team_name text, team_discipline text, team_season text, invite_code text
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_access(team_club_id IS NULL OR team_club_id IN (SELECT get_club_ids()), get_user_id() IS NOT NULL);
  INSERT INTO teams (id, club_id, name, discipline, season)
  VALUES (new_team_id, team_club_id, team_name, team_discipline, team_season)
  ON CONFLICT (id) DO NOTHING;
  IF FOUND THEN
    INSERT INTO invite_codes (team_id, code) VALUES (new_team_id, invite_code);
    INSERT INTO memberships (team_id, user_id, role) VALUES (new_team_id, get_user_id(), 'coach');
  END IF;
END $$;

-- Adds the user as a player or parent and returns the team, or NULL for an unknown code.
CREATE FUNCTION join_team(invite_code text, member_role text) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  joined_team_id uuid;
BEGIN
  PERFORM require_access(true, get_user_id() IS NOT NULL AND NOT is_staff_role(member_role));
  SELECT team_id INTO joined_team_id FROM invite_codes WHERE code = invite_code;
  IF FOUND THEN
    INSERT INTO memberships (team_id, user_id, role) VALUES (joined_team_id, get_user_id(), member_role)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN joined_team_id;
END $$;

-- Copies a team with its staff, the players in player_ids, and the members with a confirmed
-- link to those players. Does nothing when new_team_id exists.
CREATE FUNCTION create_season(
  source_team_id uuid, new_team_id uuid, team_name text, team_season text, player_ids uuid[], invite_code text
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_access(
    source_team_id IN (SELECT get_member_team_ids()), source_team_id IN (SELECT get_staff_team_ids()));
  INSERT INTO teams (id, club_id, name, discipline, season)
  SELECT new_team_id, club_id, coalesce(team_name, name), discipline, team_season FROM teams WHERE id = source_team_id
  ON CONFLICT (id) DO NOTHING;
  IF NOT FOUND THEN
    RETURN;
  END IF;
  INSERT INTO invite_codes (team_id, code) VALUES (new_team_id, invite_code);

  WITH returning_players AS MATERIALIZED (
    SELECT *, gen_random_uuid() AS new_id FROM players
    WHERE team_id = source_team_id AND archived_at IS NULL AND id = ANY(player_ids)
  ), returning_links AS (
    SELECT user_id, new_id FROM athlete_links JOIN returning_players ON id = player_id WHERE is_confirmed
  ), new_players AS (
    INSERT INTO players (id, team_id, name, jersey, position)
    SELECT new_id, new_team_id, name, jersey, position FROM returning_players
  ), new_memberships AS (
    INSERT INTO memberships (team_id, user_id, role, can_film)
    SELECT new_team_id, user_id, role, can_film FROM memberships
    WHERE team_id = source_team_id AND (is_staff_role(role) OR user_id IN (SELECT user_id FROM returning_links))
  )
  INSERT INTO athlete_links (team_id, user_id, player_id, is_confirmed)
  SELECT new_team_id, user_id, new_id, true FROM returning_links;
END $$;
-- +goose StatementEnd
