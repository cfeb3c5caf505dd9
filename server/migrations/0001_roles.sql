-- +goose Up

-- Roles belong to the cluster, so another database may have created them, or be doing so now.
-- +goose StatementBegin
DO $$
DECLARE
  role_name text;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['rallyline_api', 'rallyline_worker'] LOOP
    BEGIN
      IF to_regrole(role_name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    BEGIN
      IF NOT pg_has_role(role_name, 'USAGE') THEN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;
  END LOOP;
END $$;
-- +goose StatementEnd

GRANT USAGE ON SCHEMA public TO rallyline_api, rallyline_worker;
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
ALTER DEFAULT PRIVILEGES GRANT EXECUTE ON FUNCTIONS TO rallyline_api, rallyline_worker;

-- The user of the current transaction, or NULL. A finished transaction leaves an empty string.
CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('app.user_id', true), '')::uuid;

-- Every table needs this call. It leaves rallyline_api with no access until the table's own grants
-- and policies add some. The schema's owner is a member of rallyline_worker, which is how
-- SECURITY DEFINER functions see every row without a superuser or BYPASSRLS.
-- +goose StatementBegin
CREATE PROCEDURE enable_row_security(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO rallyline_worker', table_name);
  EXECUTE format('CREATE POLICY worker_access ON %s TO rallyline_worker USING (true)', table_name);
END $$;
-- +goose StatementEnd

-- Lets a SECURITY DEFINER function refuse as a policy would: 404 when its target is hidden from the
-- user, and 403 when it is visible but the change is not allowed. NULL counts as false.
-- +goose StatementBegin
CREATE FUNCTION require_access(is_visible boolean, is_allowed boolean) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF is_visible IS NOT TRUE THEN
    RAISE no_data_found;
  ELSIF is_allowed IS NOT TRUE THEN
    RAISE insufficient_privilege;
  END IF;
END $$;
-- +goose StatementEnd
