-- +goose Up

-- A comment holds its moment as video time, so that no analysis or correction can take it away.
CREATE TABLE comments (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  match_id uuid NOT NULL,
  author_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
  -- The addressee, or NULL for the whole team.
  player_id uuid,
  start_ms integer NOT NULL,
  end_ms integer NOT NULL,
  -- The time of the touch, or the middle of the rally.
  t_ms integer NOT NULL,
  -- NULL for a whole rally. It has no foreign key, because the comment outlives the touch.
  action_id uuid,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (team_id, id),
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE,
  CONSTRAINT comments_player_in_team FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON comments (match_id);
CREATE INDEX ON comments (author_id);
CALL enable_row_security('comments');

CREATE TABLE comment_replies (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  comment_id uuid NOT NULL,
  author_id uuid NOT NULL DEFAULT get_user_id() REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (team_id, comment_id) REFERENCES comments (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON comment_replies (comment_id, created_at);
CREATE INDEX ON comment_replies (author_id);
CALL enable_row_security('comment_replies');

-- When a user last opened a comment with its replies.
CREATE TABLE comment_views (
  comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  viewed_at timestamptz NOT NULL,
  PRIMARY KEY (comment_id, user_id)
);
CREATE INDEX ON comment_views (user_id);
CALL enable_row_security('comment_views');

-- Most readers are minors, so an invite code alone lets nobody write. Staff and confirmed players
-- may address the team; whoever may read a player's comments may write to that player.
CREATE FUNCTION can_write_comment(target_team_id uuid, target_player_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN CASE
  WHEN target_player_id IS NOT NULL THEN target_player_id IN (SELECT get_private_player_ids())
  ELSE target_team_id IN (SELECT get_staff_team_ids()) OR EXISTS (
    SELECT FROM athlete_links JOIN memberships USING (team_id, user_id)
    WHERE team_id = target_team_id AND user_id = get_user_id() AND role = 'player' AND is_confirmed
  )
END;

GRANT SELECT, DELETE, INSERT (id, team_id, match_id, player_id, start_ms, end_ms, t_ms, action_id, text)
  ON comments TO rallyline_api;
CREATE POLICY audience_select ON comments FOR SELECT TO rallyline_api
  USING (
    team_id = ANY(ARRAY(SELECT get_member_team_ids()))
    AND (player_id IS NULL OR player_id = ANY(ARRAY(SELECT get_private_player_ids())))
  );
CREATE POLICY writer_insert ON comments FOR INSERT TO rallyline_api
  WITH CHECK (can_write_comment(team_id, player_id));
CREATE POLICY author_or_staff_delete ON comments FOR DELETE TO rallyline_api
  USING (author_id = get_user_id() OR team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

-- The subqueries below are subject to the policies of comments.
GRANT SELECT, DELETE, INSERT (id, team_id, comment_id, text) ON comment_replies TO rallyline_api;
CREATE POLICY audience_select ON comment_replies FOR SELECT TO rallyline_api
  USING (EXISTS (SELECT FROM comments WHERE comments.id = comment_id));
CREATE POLICY writer_insert ON comment_replies FOR INSERT TO rallyline_api
  WITH CHECK (EXISTS (SELECT FROM comments WHERE comments.id = comment_id AND can_write_comment(comments.team_id, player_id)));
CREATE POLICY author_or_staff_delete ON comment_replies FOR DELETE TO rallyline_api
  USING (author_id = get_user_id() OR team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

GRANT SELECT, INSERT, UPDATE (viewed_at) ON comment_views TO rallyline_api;
CREATE POLICY own_rows ON comment_views TO rallyline_api
  USING (user_id = get_user_id());

-- Members cannot read one another's rows of users, which hold email addresses. This gives only the
-- name and role of whoever wrote in those of comment_ids that audience_select lets the user read.
CREATE FUNCTION list_comment_authors(comment_ids uuid[]) RETURNS TABLE (id uuid, name text, role text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT DISTINCT users.id, display_name, memberships.role
  FROM comments
  LEFT JOIN comment_replies ON comment_id = comments.id
  JOIN users ON users.id IN (comments.author_id, comment_replies.author_id)
  LEFT JOIN memberships ON memberships.team_id = comments.team_id AND user_id = users.id
  WHERE comments.id = ANY(comment_ids)
    AND comments.team_id = ANY(ARRAY(SELECT get_member_team_ids()))
    AND (player_id IS NULL OR player_id = ANY(ARRAY(SELECT get_private_player_ids())))
$$;

-- +goose StatementBegin
-- Deletes the comments addressed to an erased player, and what the player wrote in that team.
CREATE FUNCTION erase_player_comments() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account_ids uuid[] := ARRAY(
    SELECT user_id FROM athlete_links JOIN memberships USING (team_id, user_id)
    WHERE player_id = NEW.id AND role = 'player' AND is_confirmed);
BEGIN
  DELETE FROM comments WHERE team_id = NEW.team_id AND (player_id = NEW.id OR author_id = ANY(account_ids));
  DELETE FROM comment_replies WHERE team_id = NEW.team_id AND author_id = ANY(account_ids);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER players_erase_comments AFTER UPDATE OF is_erased ON players
FOR EACH ROW WHEN (NEW.is_erased) EXECUTE FUNCTION erase_player_comments();
