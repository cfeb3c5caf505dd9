-- +goose Up

-- Jobs of one kind are dispatched in order of turn, which makes a round robin among tenants.
ALTER TABLE jobs
  -- The club, or the team if it has none. NULL for a job whose subject has been deleted.
  ADD COLUMN tenant_id uuid,
  ADD COLUMN turn bigint NOT NULL DEFAULT 0;
DROP INDEX jobs_run_at_idx;
CREATE INDEX ON jobs (kind, turn, run_at) WHERE dispatched_at IS NULL;
CREATE INDEX ON jobs (kind, turn) WHERE dispatched_at IS NOT NULL;
CREATE INDEX ON jobs (kind, tenant_id, turn);

-- +goose StatementBegin
-- A job takes the current turn, or the one after its tenant's last job if that is later.
CREATE FUNCTION assign_job_turn() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  current_turn bigint := coalesce(
    (SELECT min(turn) FROM jobs WHERE kind = NEW.kind AND dispatched_at IS NULL AND run_at <= now()),
    (SELECT max(turn) FROM jobs WHERE kind = NEW.kind AND dispatched_at IS NOT NULL),
    0);
BEGIN
  SELECT coalesce(club_id, id) INTO NEW.tenant_id FROM teams WHERE id = coalesce(
    (SELECT team_id FROM matches WHERE id = NEW.match_id),
    (SELECT team_id FROM reels WHERE id = NEW.subject_id));
  NEW.turn := greatest(current_turn, (SELECT max(turn) + 1 FROM jobs WHERE kind = NEW.kind AND tenant_id = NEW.tenant_id));
  RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER job_requested BEFORE INSERT ON jobs FOR EACH ROW EXECUTE FUNCTION assign_job_turn();
