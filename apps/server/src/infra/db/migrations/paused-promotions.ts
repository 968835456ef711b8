export const pausedPromotions = /* sql */ `
  alter table promotions add is_paused boolean not null default false check (not (is_paused and active));
`;
