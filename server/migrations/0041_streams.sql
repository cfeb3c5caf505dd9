-- +goose Up

CREATE TABLE stream_schedules (
  match_id uuid PRIMARY KEY,
  team_id uuid NOT NULL,
  scheduled_at timestamptz NOT NULL,
  FOREIGN KEY (team_id, match_id) REFERENCES matches (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON stream_schedules (team_id);

CALL enable_row_security('stream_schedules');
GRANT SELECT, INSERT, UPDATE (scheduled_at), DELETE ON stream_schedules TO rallyline_api;
CREATE POLICY members_read ON stream_schedules FOR SELECT TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_member_team_ids())));
CREATE POLICY staff_access ON stream_schedules TO rallyline_api
  USING (team_id = ANY(ARRAY(SELECT get_staff_team_ids())));

-- Mail that a worker has yet to send. Triggers write it in the transaction of the change, so an SMTP
-- outage neither fails that change nor loses its mail. It copies the match, which may be deleted.
CREATE TABLE stream_mails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  team_id uuid NOT NULL,
  user_id uuid NOT NULL,
  match_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('scheduled', 'moved', 'cancelled', 'started')),
  opponent text NOT NULL,
  location text NOT NULL,
  starts_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT '-infinity',
  FOREIGN KEY (team_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON stream_mails (match_id);
CALL enable_row_security('stream_mails');

-- +goose StatementBegin
-- Replaces the match's unsent mail, which the new mail makes obsolete.
CREATE FUNCTION queue_stream_mails(target_match_id uuid, mail_kind text, start_time timestamptz)
RETURNS void LANGUAGE sql AS $$
  DELETE FROM stream_mails WHERE match_id = target_match_id;
  INSERT INTO stream_mails (team_id, user_id, match_id, kind, opponent, location, starts_at)
  SELECT teams.id, users.id, matches.id, mail_kind, opponent, location, start_time
  FROM matches
    -- This join finds nothing while the team itself is being deleted.
    JOIN teams ON teams.id = matches.team_id
    JOIN memberships ON memberships.team_id = teams.id
    JOIN users ON users.id = memberships.user_id
  WHERE matches.id = target_match_id AND is_stream_mail_enabled
    AND (mail_kind <> 'started' OR users.id IS DISTINCT FROM get_user_id());
$$;

CREATE FUNCTION announce_schedule_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM queue_stream_mails(NEW.match_id, 'scheduled', NEW.scheduled_at);
  ELSIF TG_OP = 'UPDATE' AND NEW.scheduled_at <> OLD.scheduled_at THEN
    PERFORM queue_stream_mails(NEW.match_id, 'moved', NEW.scheduled_at);
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM queue_stream_mails(id, 'cancelled', OLD.scheduled_at) FROM matches
    WHERE id = OLD.match_id AND status = 'scheduled';
  END IF;
  RETURN NULL;
END $$;

-- The foreign key would delete the schedule only once the match, which the mail names, is gone.
CREATE FUNCTION cancel_schedule_of_match() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM stream_schedules WHERE match_id = OLD.id;
  RETURN OLD;
END $$;

CREATE FUNCTION announce_stream_start() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM queue_stream_mails(NEW.match_id, 'started', NEW.created_at);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER schedule_changed AFTER INSERT OR UPDATE OR DELETE ON stream_schedules
  FOR EACH ROW EXECUTE FUNCTION announce_schedule_change();
CREATE TRIGGER scheduled_match_deleted BEFORE DELETE ON matches
  FOR EACH ROW EXECUTE FUNCTION cancel_schedule_of_match();
CREATE TRIGGER stream_started AFTER INSERT ON sessions
  FOR EACH ROW WHEN (NEW.kind = 'live' AND NEW.state IN ('idle', 'capturing'))
  EXECUTE FUNCTION announce_stream_start();
