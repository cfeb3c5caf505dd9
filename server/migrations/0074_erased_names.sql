-- +goose Up

-- Erasing "Al" must leave a reel called "All kills" as it is. Only Latin letters continue a word, because some scripts
-- put no space after a name.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION erase_player_reel_titles() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  name_pattern text := '(?<![A-Za-z])' || regexp_replace(OLD.name, '[][\\^$.|?*+(){}]', '\\\&', 'g') || '(?![A-Za-z])';
  reel_ids uuid[] := ARRAY(SELECT id FROM reels WHERE team_id = NEW.team_id AND (player_id = NEW.id OR title ~* name_pattern));
BEGIN
  UPDATE reels SET title = 'Highlights' WHERE id = ANY(reel_ids);
  PERFORM restart_reel_rendering(id) FROM reels WHERE id = ANY(reel_ids) AND has_title_card AND status <> 'draft' ORDER BY id;
  RETURN NULL;
END $$;
-- +goose StatementEnd
