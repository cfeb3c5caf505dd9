-- +goose Up

-- Write policies as `team_id = ANY(ARRAY(SELECT get_member_team_ids()))`: that form calls the
-- function once per statement and can use an index. The functions are PL/pgSQL because it keeps
-- their query plans between calls.

-- +goose StatementBegin
-- The user's role in each team that they can open. A club's admin is an admin of all its teams, and
-- a club's coach is a viewer of those that they have not joined.
CREATE FUNCTION get_team_access() RETURNS TABLE (team_id uuid, role text, can_film boolean, is_member boolean)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 5 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  WITH own AS (
    SELECT * FROM memberships WHERE user_id = get_user_id()
  ), through_club AS (
    SELECT teams.id, club_staff.role FROM club_staff JOIN teams USING (club_id) WHERE user_id = get_user_id()
  )
  SELECT coalesce(own.team_id, through_club.id),
    CASE WHEN through_club.role = 'admin' THEN 'admin' ELSE coalesce(own.role, 'viewer') END,
    (through_club.role = 'admin' OR is_staff_role(own.role) OR own.can_film) IS TRUE,
    own.team_id IS NOT NULL
  FROM own FULL JOIN through_club ON through_club.id = own.team_id;
END $$;

-- Teams whose rows the user may read.
CREATE FUNCTION get_member_team_ids() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT team_id FROM public.get_team_access();
END $$;

-- Teams for which the user may record, stream and upload.
CREATE FUNCTION get_filming_team_ids() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT team_id FROM public.get_team_access() WHERE can_film;
END $$;

-- Teams whose rows the user may edit.
CREATE FUNCTION get_staff_team_ids() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT team_id FROM public.get_team_access() WHERE public.is_staff_role(role);
END $$;

CREATE FUNCTION get_admin_team_ids() RETURNS SETOF uuid LANGUAGE plpgsql STABLE ROWS 5 AS $$
BEGIN
  RETURN QUERY SELECT team_id FROM public.get_team_access() WHERE role = 'admin';
END $$;

-- Players to whom a coach has confirmed the user's link.
CREATE FUNCTION get_confirmed_player_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 2 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT player_id FROM athlete_links WHERE user_id = get_user_id() AND is_confirmed;
END $$;

-- Clubs whose staff the user is on.
CREATE FUNCTION get_club_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT club_id FROM club_staff WHERE user_id = get_user_id();
END $$;

CREATE FUNCTION get_admin_club_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT club_id FROM club_staff WHERE user_id = get_user_id() AND role = 'admin';
END $$;
-- +goose StatementEnd

GRANT SELECT, UPDATE (name, discipline, season), DELETE ON teams TO rallyline_api;
CREATE POLICY members_read ON teams FOR SELECT TO rallyline_api
  USING (id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY staff_update ON teams FOR UPDATE TO rallyline_api
  USING (id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY staff_delete_outside_club ON teams FOR DELETE TO rallyline_api
  USING (club_id IS NULL AND id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY admins_delete ON teams FOR DELETE TO rallyline_api
  USING (id = ANY(ARRAY(SELECT get_admin_team_ids())));

GRANT SELECT, UPDATE (code) ON invite_codes TO rallyline_api;
CREATE POLICY staff_access ON invite_codes TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

GRANT SELECT, UPDATE (role, can_film), DELETE ON memberships TO rallyline_api;
CREATE POLICY own_or_staff_read ON memberships FOR SELECT TO rallyline_api
  USING (user_id = get_user_id() OR team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY members_leave ON memberships FOR DELETE TO rallyline_api
  USING (user_id = get_user_id());
-- USING applies to the new row too, so a coach can neither change an admin nor make one.
CREATE POLICY staff_manage_others ON memberships TO rallyline_api
  USING (
    user_id <> get_user_id()
    AND team_id = ANY(ARRAY(SELECT get_staff_team_ids()))
    AND (role <> 'admin' OR team_id = ANY(ARRAY(SELECT get_admin_team_ids())))
  );

-- The subquery is subject to the policies of memberships.
CREATE POLICY staff_read_members ON users FOR SELECT TO rallyline_api
  USING (id = ANY(ARRAY(SELECT user_id FROM memberships)));

GRANT SELECT, INSERT, UPDATE (name, jersey, position, archived_at) ON players TO rallyline_api;
CREATE POLICY members_read ON players FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY staff_insert ON players FOR INSERT TO rallyline_api
  WITH CHECK (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY staff_update ON players FOR UPDATE TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

GRANT SELECT, INSERT, UPDATE (is_confirmed), DELETE ON athlete_links TO rallyline_api;
CREATE POLICY staff_access ON athlete_links TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));
CREATE POLICY own_rows ON athlete_links TO rallyline_api
  USING (user_id = get_user_id())
  WITH CHECK (user_id = get_user_id() AND NOT is_confirmed);

GRANT SELECT, UPDATE (name), DELETE ON clubs TO rallyline_api;
CREATE POLICY staff_read ON clubs FOR SELECT TO rallyline_api
  USING (id = ANY(ARRAY(SELECT get_club_ids())));
CREATE POLICY admins_update ON clubs FOR UPDATE TO rallyline_api
  USING (id = ANY(ARRAY(SELECT get_admin_club_ids())));
CREATE POLICY owner_deletes ON clubs FOR DELETE TO rallyline_api
  USING (owner_id = get_user_id());

GRANT SELECT, UPDATE (role), DELETE ON club_staff TO rallyline_api;
CREATE POLICY staff_read ON club_staff FOR SELECT TO rallyline_api
  USING (club_id = ANY(ARRAY(SELECT get_club_ids())));
CREATE POLICY admins_update_others ON club_staff FOR UPDATE TO rallyline_api
  USING (
    club_id = ANY(ARRAY(SELECT get_admin_club_ids()))
    AND user_id NOT IN (get_user_id(), (SELECT owner_id FROM clubs WHERE id = club_id))
  );
CREATE POLICY own_or_admins_delete ON club_staff FOR DELETE TO rallyline_api
  USING (
    (user_id = get_user_id() OR club_id = ANY(ARRAY(SELECT get_admin_club_ids())))
    AND user_id <> (SELECT owner_id FROM clubs WHERE id = club_id)
  );

GRANT SELECT, INSERT, DELETE ON club_invitations TO rallyline_api;
CREATE POLICY admins_access ON club_invitations TO rallyline_api
  USING (club_id = ANY(ARRAY(SELECT get_admin_club_ids())))
  WITH CHECK (club_id = ANY(ARRAY(SELECT get_admin_club_ids())) AND inviter_id = get_user_id());
