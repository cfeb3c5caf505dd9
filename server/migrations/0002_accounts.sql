-- +goose Up

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL CONSTRAINT users_email_unique UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  is_stream_mail_enabled boolean NOT NULL DEFAULT true,
  email_verified_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CALL enable_row_security('users');
GRANT SELECT,
  INSERT (id, email, display_name, time_zone, is_stream_mail_enabled, created_at),
  UPDATE (display_name, time_zone, is_stream_mail_enabled)
  ON users TO rallyline_api;
CREATE POLICY own_row ON users TO rallyline_api USING (id = get_user_id());

-- Apart from users, because a team's staff can read its members' rows there.
CREATE TABLE passwords (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  hash text NOT NULL
);
CALL enable_row_security('passwords');
GRANT SELECT, INSERT, UPDATE (hash) ON passwords TO rallyline_api;
CREATE POLICY own_row ON passwords TO rallyline_api USING (user_id = get_user_id());

-- One row for each Bearer token. Deleting the row revokes the token.
CREATE TABLE logins (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('password', 'link')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON logins (user_id);
CALL enable_row_security('logins');
GRANT SELECT, INSERT, DELETE ON logins TO rallyline_api;
CREATE POLICY own_rows ON logins TO rallyline_api USING (user_id = get_user_id());

CREATE TABLE magic_links (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);
CALL enable_row_security('magic_links');

-- The functions below run before a request has a user.

-- +goose StatementBegin
CREATE FUNCTION is_login_active(login_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM logins WHERE id = login_id);
END $$;

CREATE FUNCTION find_password(address text) RETURNS SETOF passwords
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT passwords.* FROM passwords JOIN users ON users.id = user_id WHERE email = address;
$$;

CREATE FUNCTION create_magic_link(link_hash text, address text, request_time timestamptz, expiry_time timestamptz)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM magic_links WHERE expires_at <= request_time;
  INSERT INTO magic_links (token_hash, email, expires_at) VALUES (link_hash, address, expiry_time);
$$;

-- Consumes the link and returns its user, creating one if needed. Returns NULL for a link that is
-- unknown, used or expired.
CREATE FUNCTION redeem_magic_link(link_hash text, request_time timestamptz) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  address text;
  account users;
BEGIN
  DELETE FROM magic_links WHERE token_hash = link_hash AND expires_at > request_time RETURNING email INTO address;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;

  INSERT INTO users (id, email, display_name)
  VALUES (gen_random_uuid(), address, left(initcap(translate(split_part(address, '@', 1), '._', '  ')), 80))
  ON CONFLICT (email) DO NOTHING;

  SELECT * INTO account FROM users WHERE email = address FOR NO KEY UPDATE;
  IF account.email_verified_at IS NULL THEN
    -- Anyone can sign up with any address, so earlier credentials may be a stranger's.
    DELETE FROM passwords WHERE user_id = account.id;
    DELETE FROM logins WHERE user_id = account.id;
    UPDATE users SET email_verified_at = request_time WHERE id = account.id;
  END IF;
  RETURN account.id;
END $$;
-- +goose StatementEnd
