export const accounts = /* sql */ `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  phone text not null,
  role text not null check (role in ('customer', 'owner', 'staff')),
  password_hash text,
  email_verified_at timestamptz,
  created_at timestamptz not null
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  label text not null,
  line text not null,
  notes text not null,
  lat double precision not null,
  lng double precision not null,
  created_at timestamptz not null
);
create index on addresses (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  generation integer not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table email_codes (
  email text primary key,
  code_hash text not null,
  expires_at timestamptz not null
);

create table reset_links (
  user_id uuid primary key references users on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null
);

create table device_tokens (
  token text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null,
    language text not null
);
create index on device_tokens (user_id);
`;
