-- +goose Up
-- A late chunk that fills a hole moves everything after it in the match's video. Whatever names a moment by its video
-- time moves along, so that the next analysis finds the same rallies under their ids, corrections, clips and comments.

-- The start_ms of each camera file in the match's current video, by first_chunk_index.
ALTER TABLE sessions ADD COLUMN published_file_starts jsonb;

-- Adds to time_ms the offset of the last of starts_ms, which are ascending, that it has reached.
CREATE FUNCTION shift_time(time_ms integer, starts_ms integer[], offsets_ms integer[]) RETURNS integer LANGUAGE sql IMMUTABLE
RETURN time_ms + coalesce(offsets_ms[width_bucket(time_ms, starts_ms)], 0);

-- +goose StatementBegin
-- Applies shift_time to every video time in document.
CREATE FUNCTION shift_json_times(document jsonb, starts_ms integer[], offsets_ms integer[]) RETURNS jsonb
LANGUAGE plpgsql IMMUTABLE SET search_path = public, pg_temp AS $$
BEGIN
  RETURN CASE jsonb_typeof(document)
    WHEN 'array' THEN to_jsonb(ARRAY(
      SELECT shift_json_times(value, starts_ms, offsets_ms) FROM jsonb_array_elements(document)))
    WHEN 'object' THEN (
      SELECT coalesce(jsonb_object_agg(key, CASE
        WHEN key IN ('startMs', 'endMs', 'timeMs', 'tMs', 'start_ms', 'end_ms')
          THEN to_jsonb(shift_time(value::integer, starts_ms, offsets_ms))
        ELSE shift_json_times(value, starts_ms, offsets_ms) END), '{}')
      FROM jsonb_each(document))
    ELSE document END;
END $$;

CREATE FUNCTION shift_match_times(target_match_id uuid, starts_ms integer[], offsets_ms integer[]) RETURNS void
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['rallies', 'reel_clips', 'comments'] LOOP
    EXECUTE format(
      'UPDATE %I SET start_ms = shift_time(start_ms, $2, $3), end_ms = shift_time(end_ms, $2, $3) WHERE match_id = $1', table_name)
    USING target_match_id, starts_ms, offsets_ms;
  END LOOP;
  UPDATE actions SET t_ms = shift_time(t_ms, starts_ms, offsets_ms) WHERE match_id = target_match_id;
  UPDATE comments SET t_ms = shift_time(t_ms, starts_ms, offsets_ms) WHERE match_id = target_match_id;
  UPDATE corrections SET
    statement = shift_json_times(statement, starts_ms, offsets_ms),
    removed_rallies = shift_json_times(removed_rallies, starts_ms, offsets_ms),
    removed_reel_clips = shift_json_times(removed_reel_clips, starts_ms, offsets_ms)
  WHERE match_id = target_match_id;
  -- The evidence describes the previous video, so corrections wait for the next analysis.
  UPDATE match_analyses SET evidence = NULL, questions = NULL WHERE match_id = target_match_id;
END $$;

CREATE FUNCTION shift_times_to_new_video() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  starts_ms integer[];
  offsets_ms integer[];
BEGIN
  SELECT array_agg(value::integer ORDER BY start_ms), array_agg(start_ms - value::integer ORDER BY start_ms)
  INTO starts_ms, offsets_ms
  FROM jsonb_each(OLD.published_file_starts) JOIN camera_files ON session_id = NEW.id AND first_chunk_index = key::integer;
  IF 0 <> ANY(offsets_ms) THEN
    PERFORM shift_match_times(NEW.match_id, starts_ms, offsets_ms);
  END IF;
  NEW.published_file_starts := (
    SELECT jsonb_object_agg(first_chunk_index, start_ms) FROM camera_files WHERE session_id = NEW.id AND end_ms > start_ms);
  RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER video_published BEFORE UPDATE OF published_byte_count ON sessions
  FOR EACH ROW WHEN (NEW.published_byte_count IS NOT NULL) EXECUTE FUNCTION shift_times_to_new_video();
