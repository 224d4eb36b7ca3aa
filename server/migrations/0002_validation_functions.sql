-- Functions for the validation triggers. Every message starts with the name of the field.
CREATE FUNCTION reject_field(field text, problem text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    MESSAGE = field || ' ' || problem,
    COLUMN = substring(field FROM '^\w+');
END $$;

-- Also trims the no-break spaces, zero-width spaces and byte order marks of pasted text.
CREATE FUNCTION trim_whitespace(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT btrim(coalesce(value, ''), E' \t\r\n\u00A0\u200B\uFEFF')
$$;

-- Returns value unchanged, except that NULL becomes ''.
CREATE FUNCTION check_length(field text, value text, max_length integer) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
  IF length(value) > max_length THEN
    PERFORM reject_field(
      field, format('must have at most %s characters, received %s', max_length, length(value))
    );
  END IF;
  RETURN coalesce(value, '');
END $$;

CREATE FUNCTION normalize_text(field text, value text, max_length integer) RETURNS text
LANGUAGE sql AS $$
  SELECT check_length(field, trim_whitespace(value), max_length)
$$;

CREATE FUNCTION require_published_text(field text, value text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF trim_whitespace(value) = '' THEN
    PERFORM reject_field(field, 'must not be empty while published is true');
  END IF;
END $$;

CREATE FUNCTION normalize_id(field text, value text) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  id text := normalize_text(field, value, 100);
BEGIN
  IF id !~ '^[a-z0-9][a-z0-9_-]*$' THEN
    PERFORM reject_field(field, format(
      'must consist of lowercase letters, digits, "-" and "_", as in "bubble-sort", received %s',
      to_json(id)
    ));
  END IF;
  RETURN id;
END $$;

-- Returns a one-dimensional array of the trimmed elements, without NULL or blank ones.
CREATE FUNCTION normalize_list(field text, elements text[], max_count integer, max_length integer)
RETURNS text[] LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(elements) > max_count THEN
    PERFORM reject_field(
      field, format('must have at most %s elements, received %s', max_count, cardinality(elements))
    );
  END IF;
  RETURN ARRAY(
    SELECT normalize_text(field || ' element', element, max_length)
    FROM unnest(elements) AS element
    WHERE trim_whitespace(element) <> ''
  );
END $$;

CREATE FUNCTION check_json_type(field text, value jsonb, expected_type text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF value IS NULL THEN
    PERFORM reject_field(field, 'is required');
  ELSIF jsonb_typeof(value) <> expected_type THEN
    PERFORM reject_field(
      field, format('must be a JSON %s, received %s', expected_type, jsonb_typeof(value))
    );
  END IF;
END $$;

-- Returns the trimmed text of a non-blank JSON string.
CREATE FUNCTION check_json_text(field text, value jsonb, max_length integer) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
  trimmed_text text;
BEGIN
  PERFORM check_json_type(field, value, 'string');
  trimmed_text := trim_whitespace(check_length(field, value #>> '{}', max_length));
  IF trimmed_text = '' THEN
    PERFORM reject_field(field, 'must not be empty');
  END IF;
  RETURN trimmed_text;
END $$;

CREATE FUNCTION check_json_array(field text, value jsonb, min_count integer, max_count integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM check_json_type(field, value, 'array');
  IF jsonb_array_length(value) NOT BETWEEN min_count AND max_count THEN
    PERFORM reject_field(field, format(
      'must have %s to %s elements, received %s', min_count, max_count, jsonb_array_length(value)
    ));
  END IF;
END $$;

CREATE FUNCTION check_question(field text, question jsonb) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  known_keys CONSTANT text[] := '{prompt,correctAnswer,incorrectAnswers,explanation}';
  incorrect_answers CONSTANT jsonb := question -> 'incorrectAnswers';
  answers text[];
  answer text;
  answer_field text;
BEGIN
  PERFORM check_json_type(field, question, 'object');
  PERFORM reject_field(
    field || '.' || unknown_key, 'is not one of ' || array_to_string(known_keys, ', ')
  ) FROM jsonb_object_keys(question - known_keys) AS unknown_key;

  PERFORM check_json_text(field || '.prompt', question -> 'prompt', 2000);
  PERFORM check_json_text(field || '.explanation', question -> 'explanation', 2000);
  answers := ARRAY[check_json_text(field || '.correctAnswer', question -> 'correctAnswer', 500)];

  PERFORM check_json_array(field || '.incorrectAnswers', incorrect_answers, 1, 5);
  FOR answer_index IN 0 .. jsonb_array_length(incorrect_answers) - 1 LOOP
    answer_field := format('%s.incorrectAnswers[%s]', field, answer_index);
    answer := check_json_text(answer_field, incorrect_answers -> answer_index, 500);
    IF answer = ANY (answers) THEN
      PERFORM reject_field(answer_field, format('duplicates the answer %s', to_json(answer)));
    END IF;
    answers := answers || answer;
  END LOOP;
END $$;
