-- Filled from data/places.csv at start-up.
create table places (
  -- The row's number in the file.
  id integer primary key,
  kind text not null check (kind in ('municipality', 'postcode', 'locality')),
  -- What a search is compared with: the folded name, or a postcode's four digits.
  search_key text collate "C" not null,
  name text not null,
  municipality text not null,
  district text not null,
  lat double precision not null,
  lng double precision not null
);
create index places_by_key on places (search_key);

-- The digest of the file that places came from.
create table places_source (digest text primary key);

-- A position on a stereographic map, in kilometres from central Portugal. The map keeps shapes, so near any
-- point its distances are true ones times map_scale. That lets a plain GiST index give the nearest first.
create function map_point(lat double precision, lng double precision) returns point
language sql immutable parallel safe as $$
  select point(
    cosd(lat) * sind(lng + 8),
    cosd(39.5) * sind(lat) - sind(39.5) * cosd(lat) * cosd(lng + 8)
  ) * point(
    2 * 6371.0088 / greatest(1 + sind(39.5) * sind(lat) + cosd(39.5) * cosd(lat) * cosd(lng + 8), 1e-9),
    0
  )
$$;

-- Capped, since at the antipode the scale grows without bound and a small circle would take in the whole map.
create function map_scale(at point) returns double precision language sql immutable parallel safe as $$
  select least(1 + ((at <-> point(0, 0)) / (2 * 6371.0088)) ^ 2, 100)
$$;

create table providers (
  id text primary key,
  name text not null,
  specialty text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  phone text,
  address_line text,
  town text,
  active boolean not null default true,
  -- The rules' foldText(name) and foldText(specialty).
  name_folded text not null,
  specialty_folded text not null,
  location point not null generated always as (map_point(lat, lng)) stored
);
create index providers_by_location on providers using gist (location) where active;
create index providers_by_specialty on providers (specialty_folded) where active;

-- Without an extension a GiST index takes no text, so a specialty stands in it as a point.
create function specialty_point(folded_specialty text) returns point language sql immutable parallel safe as $$
  select point(hashtext(folded_specialty), 0)
$$;
create index providers_by_specialty_and_location on providers
  using gist (specialty_point(specialty_folded), location) where active;

-- Every run of `shortest` to three letters in a text, and a specialty whole. A provider that matches a search has
-- all of the search's terms, so an index of them finds rare matches, with no extension to install.
create function search_terms(folded_text text, folded_specialty text, shortest integer) returns text[]
language plpgsql immutable parallel safe as $$
declare
  terms text[] := case when folded_specialty = '' then '{}' else array['is ' || folded_specialty] end;
begin
  for size in greatest(shortest, 1) .. 3 loop
    for at in 1 .. length(folded_text) - size + 1 loop
      terms := terms || substr(folded_text, at, size);
    end loop;
  end loop;
  return terms;
end
$$;

create index providers_by_terms on providers
  using gin ((search_terms(name_folded || ' ' || specialty_folded, specialty_folded, 1)) collate "C")
  with (fastupdate = off) where active;
