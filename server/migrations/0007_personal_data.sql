-- +goose Up

-- +goose StatementBegin
-- Returns the user's rows by table. It follows every foreign key to users, so a new table is
-- exported without a change here, and it runs as the caller, so it shows nothing that policies hide.
CREATE FUNCTION export_account() RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
DECLARE
  secret_columns CONSTANT text[] := ARRAY['token', 'scorer_token'];
  result jsonb := jsonb_build_object(
    'users', ARRAY(SELECT users FROM users WHERE id = get_user_id()),
    'teams', ARRAY(SELECT teams FROM teams),
    'players', ARRAY(SELECT players FROM players WHERE id IN (SELECT get_confirmed_player_ids())));
  reference record;
  table_rows jsonb;
BEGIN
  FOR reference IN
    SELECT conrelid::regclass AS table_name, string_agg(quote_ident(attname), ', ') AS column_names
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'users'::regclass AND conrelid <> 'passwords'::regclass
      AND has_table_privilege(conrelid, 'SELECT')
    GROUP BY conrelid
  LOOP
    EXECUTE format('SELECT to_jsonb(ARRAY(SELECT to_jsonb(entry) - $1 FROM %s AS entry WHERE get_user_id() IN (%s)))',
      reference.table_name, reference.column_names) INTO table_rows USING secret_columns;
    result := result || jsonb_build_object(reference.table_name::text, table_rows);
  END LOOP;
  RETURN result;
END $$;

-- Deletes the user, with the clubs and teams that have nobody else in them. Raises
-- clubs_keep_owner or memberships_keep_staff, with a name as the detail, rather than orphan one.
CREATE FUNCTION delete_account() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  club_name text;
BEGIN
  DELETE FROM clubs
  WHERE owner_id = get_user_id()
    AND NOT EXISTS (SELECT FROM club_staff WHERE club_id = clubs.id AND user_id <> get_user_id());
  SELECT name INTO club_name FROM clubs WHERE owner_id = get_user_id();
  IF FOUND THEN
    RAISE check_violation USING CONSTRAINT = 'clubs_keep_owner', DETAIL = club_name;
  END IF;

  DELETE FROM teams
  WHERE club_id IS NULL AND id IN (SELECT get_staff_team_ids())
    AND NOT EXISTS (SELECT FROM memberships WHERE team_id = teams.id AND user_id <> get_user_id());
  DELETE FROM magic_links WHERE email = (SELECT email FROM users WHERE id = get_user_id());
  DELETE FROM users WHERE id = get_user_id();
END $$;
-- +goose StatementEnd
