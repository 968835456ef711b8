export const places = /* sql */ `
create table place_sources (
  name text primary key,
  version uuid not null default gen_random_uuid(),
  credit text not null,
  lat double precision not null,
  lng double precision not null
);

create table places (
  source text not null references place_sources on delete cascade,
  name text not null,
  kind text not null,
  area text not null,
  city text not null,
  lat double precision not null,
  lng double precision not null
);
create index on places (lat, lng);

create table map_shapes (
  source text not null references place_sources on delete cascade,
  name text not null,
  kind text not null,
  points json not null,
  bounds box not null
);
create index on map_shapes using gist (bounds);
`;
