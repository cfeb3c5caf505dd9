-- Copies the only team in the database, with its season and its members, until there are action_count actions.
-- The first copies stay in the team's club, up to club_team_count teams.
CREATE FUNCTION pg_temp.copy_id(id uuid, copy_no integer) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN encode(overlay(uuid_send(id) PLACING int4send(copy_no) FROM 1), 'hex')::uuid;

CREATE PROCEDURE pg_temp.copy_season(action_count integer, club_team_count integer) LANGUAGE plpgsql AS $$
DECLARE
  copy_count integer := action_count / (SELECT count(*) FROM actions);
  copied_table regclass;
  expressions text;
  column_names text;
BEGIN
  -- Skips the foreign key checks, which would take most of the time.
  SET LOCAL session_replication_role = replica;
  FOREACH copied_table IN ARRAY '{users,logins,teams,memberships,players,athlete_links,matches,rallies,actions,match_totals,
    tally_cells,comments,reels,reel_clips,share_links}'::regclass[] LOOP
    SELECT string_agg(CASE
        WHEN attname = 'club_id' THEN format('CASE WHEN $1 < %s THEN club_id END', club_team_count)
        WHEN atttypid = 'uuid'::regtype THEN format('pg_temp.copy_id(%I, $1)', attname)
        WHEN attname IN ('email', 'token') THEN format('$1 || ''-'' || %I', attname)
        ELSE quote_ident(attname)
      END, ', ' ORDER BY attnum), string_agg(quote_ident(attname), ', ' ORDER BY attnum)
    INTO expressions, column_names
    FROM pg_attribute WHERE attrelid = copied_table AND attnum > 0 AND NOT attisdropped AND attgenerated = '';

    EXECUTE format('CREATE TEMPORARY TABLE original AS TABLE %s', copied_table);
    FOR copy_no IN 1..copy_count LOOP
      EXECUTE format('INSERT INTO %s (%s) SELECT %s FROM original', copied_table, column_names, expressions) USING copy_no;
    END LOOP;
    DROP TABLE original;
  END LOOP;
END $$;
