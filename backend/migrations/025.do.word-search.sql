-- Providers and places are found by the beginnings of their words, in any order.

-- The rules' searchWords(text), each after a space. In SQL, so that stored providers get theirs too.
create function search_words(words text) returns text language sql immutable parallel safe as $$
  select regexp_replace(
    ' ' || lower(regexp_replace(normalize(words, nfd), '[\u0300-\u036f]', '', 'g')),
    '[ -/:-@[-`{-\u00bf\u2010-\u2bff]+', ' ', 'g'
  )
$$;

-- Each beginning of each word, up to 12 letters. An index of them finds rare matches, with no extension to install.
create function word_starts(words text) returns text[] language plpgsql immutable parallel safe as $$
declare
  starts text[] := '{}';
  word text;
begin
  foreach word in array string_to_array(words, ' ') loop
    for size in 1 .. least(length(word), 12) loop
      starts := starts || left(word, size);
    end loop;
  end loop;
  return starts;
end
$$;

-- What word_starts gives for every text that has these typed words.
create function typed_starts(words text[]) returns text[] language plpgsql immutable parallel safe as $$
begin
  return array(select left(word, 12) from unnest(words) word);
end
$$;

drop index providers_by_terms;
drop function search_terms;

alter table providers add words text not null generated always as (
  search_words(
    name_folded || ' ' || specialty_folded || ' ' || coalesce(town, '') || ' '
      || jsonb_path_query_array(translations, '$.*.specialty')::text
  )
) stored;

-- The map's 20 km squares that a box touches.
create function map_squares(area box) returns text[] language plpgsql immutable parallel safe as $$
begin
  return array(
    select 'in ' || x || ' ' || y
    from generate_series(floor((area[1])[0] / 20)::bigint, floor((area[0])[0] / 20)::bigint) x,
      generate_series(floor((area[1])[1] / 20)::bigint, floor((area[0])[1] / 20)::bigint) y
  );
end
$$;

-- With the square, a word that is common only far away costs nothing. No word has a space, so terms cannot clash.
create function provider_terms(words text, folded_specialty text, location point) returns text[]
language sql immutable parallel safe
return word_starts(words) || array['is ' || folded_specialty] || map_squares(box(location, location));

create index providers_by_terms on providers
  using gin (provider_terms(words, specialty_folded, location) collate "C") with (fastupdate = off) where active;

-- Filled again at start-up. Deleted rows would still go into the index below, with no words.
truncate places;
delete from places_source;
-- The words of the name, the municipality and the district, each after a space.
alter table places add words text not null;
create index places_by_words on places using gin (word_starts(words) collate "C") with (fastupdate = off);
