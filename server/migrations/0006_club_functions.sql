-- +goose Up

-- +goose StatementBegin
-- Creates a club with the user as its owner. Does nothing when new_club_id exists.
CREATE FUNCTION create_club(new_club_id uuid, club_name text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_access(true, get_user_id() IS NOT NULL);
  INSERT INTO clubs (id, name, owner_id) VALUES (new_club_id, club_name, get_user_id()) ON CONFLICT (id) DO NOTHING;
  IF FOUND THEN
    INSERT INTO club_staff (club_id, user_id, role) VALUES (new_club_id, get_user_id(), 'admin');
  END IF;
END $$;

-- Consumes an invitation, adds the user to the staff and returns the club. Returns NULL when the
-- invitation is unknown, used or expired, or its sender is no longer an admin.
CREATE FUNCTION join_club(invitation_hash text, request_time timestamptz) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  invitation club_invitations;
BEGIN
  PERFORM require_access(true, get_user_id() IS NOT NULL);
  DELETE FROM club_invitations
  WHERE token_hash = invitation_hash AND expires_at > request_time
    AND (club_id, inviter_id) IN (SELECT club_id, user_id FROM club_staff WHERE role = 'admin')
  RETURNING * INTO invitation;
  IF FOUND THEN
    INSERT INTO club_staff (club_id, user_id, role) VALUES (invitation.club_id, get_user_id(), invitation.role)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN invitation.club_id;
END $$;

CREATE FUNCTION transfer_club(target_club_id uuid, new_owner_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_access(
    target_club_id IN (SELECT get_club_ids()),
    (SELECT owner_id FROM clubs WHERE id = target_club_id FOR NO KEY UPDATE) = get_user_id());
  UPDATE club_staff SET role = 'admin' WHERE club_id = target_club_id AND user_id = new_owner_id;
  PERFORM require_access(FOUND, true);
  UPDATE clubs SET owner_id = new_owner_id WHERE id = target_club_id;
END $$;

-- Returns false when the team is in another club. A team that has an admin needs that admin's
-- consent, since a coach could otherwise become their equal through a club of their own.
CREATE FUNCTION add_club_team(target_club_id uuid, target_team_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  user_role text := (SELECT role FROM get_team_access() WHERE team_id = target_team_id);
  has_admin boolean := EXISTS (SELECT FROM memberships WHERE team_id = target_team_id AND role = 'admin');
BEGIN
  PERFORM require_access(
    target_club_id IN (SELECT get_club_ids()) AND user_role IS NOT NULL,
    user_role = 'admin' OR (user_role = 'coach' AND NOT has_admin));
  UPDATE teams SET club_id = target_club_id
  WHERE id = target_team_id AND (club_id IS NULL OR club_id = target_club_id);
  RETURN FOUND;
END $$;

CREATE FUNCTION remove_club_team(target_club_id uuid, target_team_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM require_access(target_club_id IN (SELECT get_club_ids()), target_club_id IN (SELECT get_admin_club_ids()));
  UPDATE teams SET club_id = NULL WHERE id = target_team_id AND club_id = target_club_id;
  PERFORM require_access(FOUND, true);
END $$;

-- What the staff of the user's clubs may know about each other.
CREATE FUNCTION list_club_staff()
RETURNS TABLE (club_id uuid, user_id uuid, role text, display_name text, email text, team_ids jsonb)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT staff.club_id, staff.user_id, staff.role, users.display_name, users.email,
    to_jsonb(ARRAY(
      SELECT teams.id FROM memberships JOIN teams ON teams.id = memberships.team_id
      WHERE memberships.user_id = staff.user_id AND teams.club_id = staff.club_id AND is_staff_role(memberships.role)
      ORDER BY teams.created_at DESC
    ))
  FROM club_staff AS staff JOIN users ON users.id = staff.user_id
  WHERE staff.club_id = ANY(ARRAY(SELECT get_club_ids()));
$$;
-- +goose StatementEnd
