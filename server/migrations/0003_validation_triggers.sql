-- Editors write to these tables directly, so the content rules live here. Android cannot read back
-- a stored value above 2 MB. The size limits keep a lesson under 140,000 characters, and the app's
-- index of 1,200 lessons (IDs, title, summary and tags) under 1,700,000.
CREATE FUNCTION normalize_and_validate_category() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.id := normalize_id('id', NEW.id);
  NEW.name := normalize_text('name', NEW.name, 200);
  NEW.icon := lower(normalize_text('icon', NEW.icon, 50));
  NEW.description := normalize_text('description', NEW.description, 500);

  IF NEW.published AND NOT NEW.deleted THEN
    PERFORM require_published_text('name', NEW.name);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER normalize_and_validate BEFORE INSERT OR UPDATE ON categories
FOR EACH ROW EXECUTE FUNCTION normalize_and_validate_category();

CREATE FUNCTION normalize_and_validate_lesson() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.id := normalize_id('id', NEW.id);
  NEW.title := normalize_text('title', NEW.title, 200);
  NEW.summary := normalize_text('summary', NEW.summary, 500);
  NEW.time_complexity := nullif(normalize_text('time_complexity', NEW.time_complexity, 100), '');
  NEW.space_complexity := nullif(normalize_text('space_complexity', NEW.space_complexity, 100), '');
  NEW.tags := normalize_list('tags', NEW.tags, 20, 60);
  PERFORM check_length('tags in total', array_to_string(NEW.tags, ''), 300);
  NEW.related_ids := normalize_list('related_ids', NEW.related_ids, 20, 100);
  PERFORM normalize_id('related_ids element', related_id) FROM unnest(NEW.related_ids) AS related_id;

  -- Whitespace is significant in these three, so they are stored as typed.
  NEW.algorithm := check_length('algorithm', NEW.algorithm, 20000);
  NEW.python := check_length('python', NEW.python, 20000);
  IF trim_whitespace(check_length('explanation_md', NEW.explanation_md, 20000)) = '' THEN
    NEW.explanation_md := NULL;
  END IF;

  NEW.difficulty := lower(normalize_text('difficulty', coalesce(NEW.difficulty, 'medium'), 100));
  IF NEW.difficulty NOT IN ('easy', 'medium', 'hard') THEN
    PERFORM reject_field(
      'difficulty', format('must be easy, medium or hard, received %s', to_json(NEW.difficulty))
    );
  END IF;

  NEW.category_id := nullif(normalize_text('category_id', NEW.category_id, 100), '');
  IF NEW.category_id IS NOT NULL AND NOT EXISTS (SELECT FROM categories WHERE id = NEW.category_id)
  THEN
    PERFORM reject_field('category_id', format(
      'must be the id of an existing category, received %s', to_json(NEW.category_id)
    ));
  END IF;

  -- The app inserts video_id into the player's script, so the character set is a security rule.
  NEW.video_id := nullif(trim_whitespace(NEW.video_id), '');
  IF NEW.video_id !~ '^[A-Za-z0-9_-]{1,64}$' THEN
    PERFORM reject_field('video_id', format(
      'must be a YouTube video ID such as "xli_FI7CuzA", not a URL, received %s',
      to_json(left(NEW.video_id, 200))
    ));
  END IF;

  NEW.questions := coalesce(nullif(NEW.questions, 'null'), '[]');
  PERFORM check_json_array('questions', NEW.questions, 0, 10);
  FOR question_index IN 0 .. jsonb_array_length(NEW.questions) - 1 LOOP
    PERFORM check_question(format('questions[%s]', question_index), NEW.questions -> question_index);
  END LOOP;

  IF NEW.published AND NOT NEW.deleted THEN
    PERFORM require_published_text('category_id', NEW.category_id);
    PERFORM require_published_text('title', NEW.title);
    PERFORM require_published_text('algorithm', NEW.algorithm);
    PERFORM require_published_text('python', NEW.python);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER normalize_and_validate BEFORE INSERT OR UPDATE ON lessons
FOR EACH ROW EXECUTE FUNCTION normalize_and_validate_lesson();
