/** The keys of an English catalogue, with any wording. A missing or extra key does not compile. */
export type Translation<T> = {
  readonly [Key in keyof T]: T[Key] extends string ? string : Translation<T[Key]>;
};
